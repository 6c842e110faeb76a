import type { ErrorCode } from '@janitorial/domain';

/** Why something did not work: the server's error code, or a cause found on the device. */
export type FailureCode =
  | ErrorCode
  | 'network'
  | 'record_changed'
  | 'storage_full'
  | 'photo_missing'
  | 'photo_unreadable'
  | 'photo_heic'
  | 'chain_broken';

export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: { field?: string; retryAfterMs?: number } = {},
  ) {
    super(code);
  }
}

export function failureCodeOf(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : 'internal';
}
