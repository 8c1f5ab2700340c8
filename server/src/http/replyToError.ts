import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

import { MAX_BODY_BYTES } from './limits.ts';
import { forbidden, invalid, Refusal } from './refusal.ts';

const INSUFFICIENT_PRIVILEGE = '42501';

const asRefusal = (error: FastifyError): Refusal | null => {
  if (error instanceof Refusal) return error;
  if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE)
    return forbidden();
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal(413, 'too_large', `A request can hold at most ${MAX_BODY_BYTES / 1024} KB.`);
  }

  const [fault] = error.validation ?? [];
  if (fault) {
    const field = fault.instancePath.slice(1).replaceAll('/', '.');
    return invalid(field, fault.message ?? error.message);
  }
  const { statusCode = 500 } = error;
  return statusCode < 500 ? new Refusal(statusCode, 'bad_request', error.message) : null;
};

export const replyToError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply => {
  const refusal = asRefusal(error);
  if (refusal) {
    const { statusCode, code, message, details } = refusal;
    return reply.code(statusCode).send({ code, message, ...details });
  }
  request.log.error(error);
  return reply.code(500).send({ code: 'internal', message: 'Something went wrong. Try again.' });
};

export const replyToUnknownRoute = (_: FastifyRequest, reply: FastifyReply): FastifyReply =>
  reply.code(404).send({ code: 'unknown_route', message: 'There is nothing at this address.' });
