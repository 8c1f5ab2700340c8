import type { AxiosInstance, AxiosResponse } from 'axios';

/** The app's one client. Each resource's module takes it as the first argument. */
export type Http = AxiosInstance;

export const bodyOf = async <Body>(response: Promise<AxiosResponse<Body>>): Promise<Body> =>
  (await response).data;
