import type { FastifyInstance } from 'fastify';

import { openSession } from '../../server/src/auth/sessions.ts';

type Reply<Body> = { status: number; body: Body };

type Call = <Body>(path: string, body?: object) => Promise<Reply<Body>>;

/** Calls the API over HTTP as one person. */
export type Caller = {
  get: Call;
  post: Call;
  put: Call;
  delete: Call;
  /** Posts, and gives the reply's body or throws. */
  create: <Body = { id: string }>(path: string, body: object) => Promise<Body>;
};

export type SignedInCaller = Caller & { id: string; email: string; token: string };

export const createCaller = (origin: string, token?: string): Caller => {
  const callWith =
    (method: string): Call =>
    async (path, body) => {
      const response = await fetch(origin + path, {
        method,
        body: JSON.stringify(body),
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': 'application/json' }),
        },
      });
      const isJson = response.headers.get('content-type')?.includes('json');
      return { status: response.status, body: await (isJson ? response.json() : response.text()) };
    };
  const post = callWith('POST');

  return {
    get: callWith('GET'),
    post,
    put: callWith('PUT'),
    delete: callWith('DELETE'),
    create: async <Body>(path: string, body: object) => {
      const reply = await post<Body>(path, body);
      if (reply.status >= 300) throw new Error(`POST ${path}: ${JSON.stringify(reply)}`);
      return reply.body;
    },
  };
};

/** Opens a session in the database, without the emailed code. */
export const signInDirectly = async (
  server: FastifyInstance,
  email: string,
): Promise<SignedInCaller> => {
  const { token, userId } = await openSession(server.database, email, server.services.clock.now());
  return { ...createCaller(server.listeningOrigin, token), id: userId, email, token };
};
