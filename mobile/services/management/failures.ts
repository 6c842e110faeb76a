import type { SerializedError } from '@reduxjs/toolkit';
import { Failure, failureCodeOf, type FailureCode } from '../api/failure';

export function failureOfQuery(
  error: FailureCode | SerializedError | undefined,
): FailureCode | null {
  if (error === undefined) return null;
  return typeof error === 'string' ? error : 'internal';
}

/** Reloads after a refusal too, so that the next try starts from what the server has now. */
export async function saveAndReload<Result>(
  save: Promise<Result>,
  reload: () => Promise<unknown> | void,
): Promise<Result> {
  // A failed reload must not pass for a failed save. The screen tells of it by itself.
  const tryReload = (): Promise<unknown> => Promise.resolve(reload()).catch(() => undefined);
  try {
    const result = await save;
    await tryReload();
    return result;
  } catch (error) {
    const code = failureCodeOf(error);
    if (code !== 'network') await tryReload();
    throw code === 'version_conflict' ? new Failure('record_changed') : error;
  }
}
