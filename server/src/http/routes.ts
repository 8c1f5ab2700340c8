import { idField } from '@twinporch/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A group of routes whose bodies and parameters are checked, and typed, by zod schemas. */
export type Routes = FastifyPluginAsyncZod;

export const idParams = z.object({ id: idField });
