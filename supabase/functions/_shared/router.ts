import { corsHeaders } from '@supabase/supabase-js/cors';
import type * as v from 'valibot';

import { ApiError, demand } from './api-error.ts';
import { parseBody, readBody } from './body.ts';
import type { Admission, Database } from './database.ts';
import type { LogLine, Platform } from './platform.ts';
import type { Settings } from './settings.ts';

/** A call from a known user, within its size and rate. */
export interface Call {
  anonId: string;
  admission: Admission;
  database: Database;
  settings: Settings;
  body<Body>(schema: v.GenericSchema<unknown, Body>): Body;
  /** What the call's log line will say, for the handler to fill in. */
  logged: Omit<LogLine, 'latencyMs'>;
}

export interface Route {
  /** How many of these calls one user may make in a minute. */
  perMinute: number;
  maxBytes?: number;
  /** Has a refusal at the door say that no credit was used. */
  costsCredit?: boolean;
  handle(call: Call): object | Promise<object>;
}

/** By the name that the app invokes, such as `purchase/verify`. */
export type Routes = Record<string, Route>;

const DEFAULT_MAX_BYTES = 32 * 1024;
const HEADERS = { ...corsHeaders, 'Access-Control-Max-Age': '7200', 'Cache-Control': 'no-store' };

function failureResponse({ body, status }: ApiError): Response {
  const headers = new Headers(HEADERS);
  if (body.retryAfterSeconds) headers.set('Retry-After', String(body.retryAfterSeconds));
  return Response.json(body, { status, headers });
}

/** No handler is reached but through the size limit, the user's token and the rate limit. */
export function router(routes: Routes, platform: Platform): (request: Request) => Promise<Response> {
  async function answer(request: Request, logged: Call['logged']): Promise<object> {
    const name = new URL(request.url).pathname.slice(1);
    const route = Object.hasOwn(routes, name) ? routes[name] : undefined;

    let call: Call;
    try {
      const text = await readBody(request, route?.maxBytes ?? DEFAULT_MAX_BYTES);
      const token = request.headers.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
      demand(token, 'unauthenticated', 'The call carries no session.');
      const { anonId, database } = await platform.authenticate(token);
      logged.anonId = anonId;
      demand(route, 'invalidRequest', 'There is no such call.');
      demand(request.method === 'POST', 'invalidRequest', 'Every call is a POST.');

      const admission = await database('admit', { p_call: name, p_per_minute: route.perMinute });
      if ('retryAfterSeconds' in admission) {
        throw new ApiError('rateLimited', `The limit is ${route.perMinute} a minute.`, admission);
      }
      const { settings } = platform;
      call = { anonId, admission, database, settings, logged, body: (schema) => parseBody(schema, text) };
    } catch (error) {
      throw route?.costsCredit ? ApiError.from(error).with({ credit: 'unused' }) : error;
    }
    return route.handle(call);
  }

  return async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: HEADERS });

    const started = performance.now();
    const logged: Call['logged'] = { anonId: null, styleId: null, outcome: 'ok' };
    try {
      return Response.json(await answer(request, logged), { headers: HEADERS });
    } catch (error) {
      const failure = ApiError.from(error);
      logged.outcome = `${failure.code}: ${failure.message}`;
      return failureResponse(failure);
    } finally {
      platform.log({ ...logged, latencyMs: Math.round(performance.now() - started) });
    }
  };
}
