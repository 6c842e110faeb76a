import type { SerializedError } from '@reduxjs/toolkit';
import { Failure, failureCodeOf, type FailureCode } from '../api/failure';

type Reload = () => Promise<unknown> | void;

export function failureOfQuery(
  error: FailureCode | SerializedError | undefined,
): FailureCode | null {
  if (error === undefined) return null;
  return typeof error === 'string' ? error : 'internal';
}

// A failed reload must not pass for a failed save. The screen tells of it by itself.
const attempt = (reload: Reload): Promise<unknown> =>
  Promise.resolve(reload()).catch(() => undefined);

/** So that the next try starts from what the server has now. */
export function reloadIfRefused<Result>(save: Promise<Result>, reload: Reload): Promise<Result> {
  return save.catch(async (error: unknown) => {
    const code = failureCodeOf(error);
    if (code !== 'network') await attempt(reload);
    throw code === 'version_conflict' ? new Failure('record_changed') : error;
  });
}

export async function saveAndReload<Result>(
  save: Promise<Result>,
  reload: Reload,
): Promise<Result> {
  const result = await reloadIfRefused(save, reload);
  await attempt(reload);
  return result;
}
