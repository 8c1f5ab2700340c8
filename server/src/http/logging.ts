import type { FastifyError, FastifyRequest } from 'fastify';

/** A URL can hold an invite token, and a database error a row's values, so neither is logged. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: FastifyError) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  }),
};
