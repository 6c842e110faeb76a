import { errorBodySchema } from '@janitorial/domain/schemas';
import { create, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Device } from '../device/types';
import { Failure } from './failure';

const TIMEOUT_MS = 15_000;
const DEFAULT_RETRY_AFTER_S = 30;

export interface Request extends AxiosRequestConfig {
  /** A large transfer times out after 15 s without progress, not after 15 s in all. */
  isLarge?: boolean;
}

/** `read` answers undefined for a reply that can't be our server's, such as a captive portal's. */
export type Send = <Result>(
  request: Request,
  read: (response: AxiosResponse) => Result | undefined,
) => Promise<Result>;

export interface HttpOptions {
  token?: string;
  /** Ends every call under way, and refuses new ones. */
  signal?: AbortSignal;
  onOutcome?(failure: Failure | null): void;
}

function failureOf({ status, data, headers }: AxiosResponse): Failure {
  if (status === 429) {
    const told = Number(headers['retry-after']);
    const seconds = told > 0 ? told : DEFAULT_RETRY_AFTER_S;
    return new Failure('rate_limited', { retryAfterMs: seconds * 1000 });
  }
  // A reverse proxy refuses a large body in its own words.
  if (status === 413) return new Failure('too_large');
  const error = errorBodySchema.safeParse(data).data?.error;
  return error ? new Failure(error.code, { field: error.field }) : new Failure('network');
}

export function createHttp(device: Device, { token, signal, onOutcome }: HttpOptions = {}): Send {
  const defaults: AxiosRequestConfig = {
    baseURL: `${device.serverUrl}/api`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    ...(device.httpAdapter && { adapter: device.httpAdapter }),
  };
  let client: AxiosInstance | undefined;

  async function exchange({ isLarge, ...request }: Request): Promise<AxiosResponse | null> {
    if (signal?.aborted) return null;
    const call = new AbortController();
    const abort = (): void => call.abort();
    let cancelTimer = device.clock.after(TIMEOUT_MS, abort);
    const restartTimer = (): void => {
      cancelTimer();
      cancelTimer = device.clock.after(TIMEOUT_MS, abort);
    };
    const progress: AxiosRequestConfig = {
      onDownloadProgress: restartTimer,
      onUploadProgress(event) {
        restartTimer();
        request.onUploadProgress?.(event);
      },
    };
    signal?.addEventListener('abort', abort);
    try {
      client ??= create(defaults);
      return await client.request({ ...request, ...(isLarge && progress), signal: call.signal });
    } catch {
      return null;
    } finally {
      cancelTimer();
      signal?.removeEventListener('abort', abort);
    }
  }

  return async (request, read) => {
    const response = await exchange(request);
    if (signal?.aborted) throw new Failure('network');
    const result = response && response.status < 400 ? read(response) : undefined;
    if (result !== undefined) {
      onOutcome?.(null);
      return result;
    }
    const failure = response ? failureOf(response) : new Failure('network');
    onOutcome?.(failure);
    throw failure;
  };
}
