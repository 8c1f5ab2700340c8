import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { linkTo } from '../../src/shared/device/serverLink.ts';
import type { Network } from '../../src/shared/device/services.ts';
import { createSignal } from './signal.ts';

/** Decides a request's fate. `send` passes it on to the real server. */
export type Interference = (
  request: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export type FakeNetwork = Network & {
  setAirplaneMode: (isOn: boolean) => void;
  /** Applies to the requests whose "METHOD /path" matches, until the returned function is called. */
  interfere: (pattern: RegExp, interference: Interference) => () => void;
};

export const dropRequest: Interference = request =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request));

export const loseReply: Interference = (request, send) =>
  send().finally(() => dropRequest(request, send));

export const failWith =
  (status: number): Interference =>
  config => {
    const response = { status, statusText: '', data: '', headers: {}, config };
    return Promise.reject(
      new AxiosError('Failed', AxiosError.ERR_BAD_RESPONSE, config, null, response),
    );
  };

/** The real link to a server, through a radio that can be switched off or made to misbehave. */
export const createFakeNetwork = (serverUrl: string): FakeNetwork => {
  const { http, openSocket } = linkTo(serverUrl);
  const realAdapter = axios.getAdapter(http.defaults.adapter);
  const connected = createSignal<boolean>();
  const interferences = new Map<RegExp, Interference>();
  let inAirplaneMode = false;
  let socket: WebSocket | undefined;

  http.defaults.adapter = request => {
    const send = (): Promise<AxiosResponse> => realAdapter(request);
    if (inAirplaneMode) return dropRequest(request, send);
    const call = `${request.method?.toUpperCase()} ${request.url}`;
    const [, interference] = [...interferences].find(([pattern]) => pattern.test(call)) ?? [];
    return interference ? interference(request, send) : send();
  };

  return {
    http,
    openSocket: () => {
      socket = openSocket();
      if (inAirplaneMode) socket.close();
      return socket;
    },
    onConnectedChange: connected.subscribe,
    setAirplaneMode: isOn => {
      inAirplaneMode = isOn;
      if (isOn) socket?.close();
      connected.emit(!isOn);
    },
    interfere: (pattern, interference) => {
      interferences.set(pattern, interference);
      return () => void interferences.delete(pattern);
    },
  };
};
