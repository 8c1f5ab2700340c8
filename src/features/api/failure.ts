import { isAxiosError } from 'axios';

/** The server's reason for turning a request down. `field` names the input at fault. */
export type Refusal<Details = unknown> = Details & {
  status: number;
  code: string;
  message: string;
  field?: string;
};

/** Null when the server gave no verdict: no network, a timeout, a 5xx, or a proxy's own page. */
export const refusalIn = <Details>(error: unknown): Refusal<Details> | null => {
  if (!isAxiosError<Refusal<Details> | undefined>(error) || !error.response) return null;
  const { status, data } = error.response;
  return status < 500 && data?.code ? { ...data, status } : null;
};
