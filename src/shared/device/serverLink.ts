import axios from 'axios';

import type { Network } from './services.ts';

const ANSWER_TIMEOUT_MS = 20_000;

export const linkTo = (serverUrl: string): Pick<Network, 'http' | 'openSocket'> => ({
  http: axios.create({ baseURL: serverUrl, timeout: ANSWER_TIMEOUT_MS }),
  openSocket: () => new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`),
});
