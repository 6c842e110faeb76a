import { idSchema } from '@janitorial/domain/schemas';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Context } from '../context';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, context: Context) => void | Promise<void>;

export const idParams = z.object({ id: idSchema });
export const noContent = z.undefined().describe('No content');

/** The result of a write that may have been sent before. */
export interface Saved<Record> {
  record: Record;
  isNew: boolean;
}

export function savedReplies<Schema extends z.ZodType>(
  schema: Schema,
): { 200: Schema; 201: Schema } {
  return { 200: schema, 201: schema };
}

export function answerSaved<Record>(reply: FastifyReply, { record, isNew }: Saved<Record>): Record {
  reply.code(isNew ? 201 : 200);
  return record;
}

/** Sends a body that is already encoded. */
export function sendBytes(reply: FastifyReply, type: string, body: Buffer): FastifyReply {
  return reply.type(type).send(body);
}

export const JSON_TYPE = 'application/json; charset=utf-8';
