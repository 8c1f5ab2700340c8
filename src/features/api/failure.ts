import { isAxiosError } from 'axios';

/** The server's reason for turning a request down. `field` names the input at fault. */
export type Refusal<Details = unknown> = Details & {
  status: number;
  code: string;
  message: string;
  field?: string;
};

/** Null when the server did not answer: no network, a timeout, or a proxy's own page. */
export const answerIn = <Details>(error: unknown): Refusal<Details> | null => {
  if (!isAxiosError<Refusal<Details> | undefined>(error) || !error.response) return null;
  const { status, data } = error.response;
  return data?.code ? { ...data, status } : null;
};

/** Also null for a 5xx, which is no verdict on the request. */
export const refusalIn = <Details>(error: unknown): Refusal<Details> | null => {
  const answer = answerIn<Details>(error);
  return answer && answer.status < 500 ? answer : null;
};
