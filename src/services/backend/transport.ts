import axios, { AxiosError, isAxiosError, isCancel } from 'axios';
import { AppError } from '@/types/failure';
import type { TransferOptions } from './types';

export interface TransportOptions extends TransferOptions {
  timeoutMs: number;
}

function toTransportError(error: unknown, deadline: number): AppError {
  if (isCancel(error)) return new AppError({ kind: 'cancelled' });
  // Android reports a timeout as a generic network error, so `deadline` is checked as well.
  const timedOut = (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) || Date.now() >= deadline;
  // An axios error holds the photo and the token, so it is not passed on as the cause.
  return new AppError({ kind: timedOut ? 'timeout' : 'unreachable' });
}

/** For a refusal in someone else's words: a gateway's, a proxy's or Auth's. */
export function refusedWith(status: number): AppError {
  if (status === 401) return new AppError({ kind: 'unauthenticated' });
  return new AppError({ kind: status === 429 ? 'rateLimited' : 'serverError' });
}

/** A `fetch` for the SDK, carried by axios, which can report an upload's progress. */
export function axiosFetch({ timeoutMs, signal, onUploadProgress }: TransportOptions): typeof fetch {
  return async (url, init) => {
    const deadline = Date.now() + timeoutMs;
    try {
      const answer = await axios<string>(String(url), {
        method: init?.method,
        headers: Object.fromEntries(new Headers(init?.headers)),
        data: init?.body,
        // The SDK has made JSON of it already, and axios would parse those megabytes to check.
        transformRequest: [],
        responseType: 'text',
        validateStatus: null,
        timeout: timeoutMs,
        transitional: { clarifyTimeoutError: true },
        proxy: false,
        signal,
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
      });
      const headers = { 'content-type': String(answer.headers['content-type']) };
      return new Response(answer.data, { status: answer.status, headers });
    } catch (error) {
      throw toTransportError(error, deadline);
    }
  };
}
