import { ERROR_STATUS, type ErrorCode } from '@janitorial/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Output } from '../context';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_input: 'The request is malformed.',
  invalid_code: 'The code is wrong or has expired.',
  unauthenticated: 'Sign in again.',
  forbidden: 'You may not do this.',
  invalid_move: "The case's status does not allow this.",
  reopen_expired: 'It is too late to reopen this case.',
  ineligible_assignee: 'That member may not hold cases at this site.',
  location_archived: 'That place is archived.',
  too_deep: 'The location tree has no deeper level.',
  name_taken: 'Another location here has that name.',
  too_many_locations: 'The site cannot hold that many locations.',
  photo_limit: 'No more photos can be added here.',
  last_admin: 'The organization must keep an active administrator.',
  already_member: 'That person already belongs to an organization.',
  member_inactive: 'Your membership is deactivated.',
  id_taken: 'That id is in use.',
  not_found: 'Not found.',
  version_conflict: 'This was updated by someone else.',
  too_large: 'The request is too large.',
  unsupported_photo: 'The file is not a readable JPEG.',
  rate_limited: 'Too many requests. Try again later.',
  internal: 'Something went wrong on the server.',
};

interface Details {
  message?: string;
  field?: string;
  status?: number;
  /** In milliseconds. */
  retryAfter?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Details = {},
  ) {
    super(details.message ?? MESSAGES[code], { cause: details.cause });
  }
}

export function invalidInput(field: string, message: string): ApiError {
  return new ApiError('invalid_input', { field, message });
}

export function unavailable(message: string, cause: unknown): ApiError {
  return new ApiError('internal', { status: 503, message, cause });
}

/** `whole` is the field to blame when no part of the value is at fault. */
export function inputErrorOf({ issues: [issue] }: z.ZodError, whole: string): ApiError {
  const [field] = issue?.path ?? [];
  const message = issue?.message ?? MESSAGES.invalid_input;
  return invalidInput(typeof field === 'string' ? field : whole, message);
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new ApiError('not_found');
  return value;
}

export function requireVersion(record: { version: number }, sent: number): void {
  if (record.version !== sent) throw new ApiError('version_conflict');
}

// As SQLite, PostgreSQL and the system say it.
const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100|ENOSPC)$/;
const DATABASE_AWAY = /^(SQLITE_BUSY|57P0\d|08\w{3}|ECONNREFUSED|ECONNRESET)/;

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { code = '', statusCode = 500 } = error as { code?: string; statusCode?: number };
  if (statusCode === 413) return new ApiError('too_large');
  if (statusCode === 404 || statusCode === 403) return new ApiError('not_found');
  if (statusCode < 500) return invalidInput('request', MESSAGES.invalid_input);
  if (DISK_FULL.test(code)) {
    return unavailable("The server's disk is full or cannot be written. Nothing was saved.", error);
  }
  if (DATABASE_AWAY.test(code)) return unavailable('The database is not answering.', error);
  return new ApiError('internal', { cause: error });
}

export type ErrorHandler = (error: unknown, request: FastifyRequest, reply: FastifyReply) => void;

export function createErrorHandler(output: Output): ErrorHandler {
  return (thrown, request, reply) => {
    const { code, message, details, cause } = toApiError(thrown);
    const status = details.status ?? ERROR_STATUS[code];
    if (code === 'internal') {
      const trace = status === 500 && cause instanceof Error ? cause.stack : String(cause);
      output.error(`${request.method} ${request.routeOptions.url}: ${message} ${trace}`);
    }
    if (details.retryAfter !== undefined) {
      reply.header('retry-after', Math.max(1, Math.ceil(details.retryAfter / 1000)));
    }
    // Closing on a client that is still sending would show it a network failure, which it retries.
    if (code === 'too_large') reply.removeHeader('connection');
    reply
      .code(status)
      .header('cache-control', 'no-store')
      .type('application/json')
      .send({ error: { code, message, field: details.field } });
  };
}
