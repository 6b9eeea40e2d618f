import postgres, { type Sql } from 'postgres';

import type { Quota } from '../../supabase/functions/_shared/contract/quota.ts';
import { DEFAULT_PORT, isRunning, readStatus, type StackStatus } from './cli';

/** What is left out stays as it is. */
export interface IdentityState {
  freeUsed?: number;
  packCredits?: number;
  /** Refunds already given this month for pictures that had been sent. */
  lateRefunds?: number;
  /** A subscription, by default unused and with a year to run. Null takes it away. */
  plus?: { used?: number; expiresAt?: Date } | null;
}

/** Steers a running local stack through its database. */
export interface StackControls extends StackStatus {
  sql: Sql;
  quotaOf(anonId: string): Promise<Quota>;
  setIdentity(anonId: string, state: IdentityState): Promise<Quota>;
  /** Dates one identity's use to last month, so that its next call finds the month turned. */
  nextMonth(anonId: string): Promise<void>;
  /** The identity that last called a function, if any did. */
  latestIdentity(): Promise<string | null>;
  /** The kill switch, for the whole stack. */
  setGenerationEnabled(enabled: boolean): Promise<void>;
  /** Sets the whole stack's clock, which runs on from there. Null puts it right again. */
  setClock(instant: Date | null): Promise<void>;
  close(): Promise<void>;
}

/** Connects to the stack at `port` from any process, and starts nothing. */
export async function connectStack(port = DEFAULT_PORT): Promise<StackControls> {
  if (!(await isRunning(port))) throw new Error(`No local Supabase answers on port ${port}. Run npm start.`);
  const status = await readStatus(port);
  const sql = postgres(status.databaseUrl, { max: 2, idle_timeout: 5, onnotice: () => {} });

  async function quotaOf(anonId: string): Promise<Quota> {
    const [{ quota }] = await sql`select public.read_quota(${anonId}) as quota`;
    return quota;
  }

  async function setPlus(anonId: string, plus: NonNullable<IdentityState['plus']> | null): Promise<void> {
    const id = plus && `dev:${crypto.randomUUID()}`;
    if (plus) {
      await sql`
        insert into private.subscriptions (id, expires_at, stated_at, month_key, plus_used)
        values (
          ${id}, coalesce(${plus.expiresAt ?? null}::timestamptz, private.clock() + interval '1 year'),
          private.clock(), private.month_key(), ${plus.used ?? 0}
        )`;
    }
    await sql`update private.accounts set subscription_id = ${id} where anon_id = ${anonId}`;
  }

  return {
    ...status,
    sql,
    quotaOf,

    async setIdentity(anonId, { freeUsed, packCredits, lateRefunds, plus }) {
      await sql`select private.open_account(${anonId})`;
      await sql`
        update private.accounts set
          free_used = coalesce(${freeUsed ?? null}, free_used),
          pack_credits = coalesce(${packCredits ?? null}, pack_credits),
          late_refunds = coalesce(${lateRefunds ?? null}, late_refunds)
        where anon_id = ${anonId}`;
      if (plus !== undefined) await setPlus(anonId, plus);
      return quotaOf(anonId);
    },

    async nextMonth(anonId) {
      await sql`
        with account as (
          update private.accounts set month_key = to_char((month_key || '-01')::date - 1, 'YYYY-MM')
          where anon_id = ${anonId} returning *
        ), plus as (
          update private.subscriptions set month_key = account.month_key
          from account where id = account.subscription_id
        )
        update private.requests request set month_key = account.month_key
        from account where request.anon_id = account.anon_id and request.month_key > account.month_key`;
    },

    async latestIdentity() {
      // Every call rewrites its caller's window, so the youngest row version is the latest call.
      const [latest] = await sql`select anon_id from private.rate_windows order by age(xmin) limit 1`;
      return latest?.anon_id ?? null;
    },

    async setGenerationEnabled(enabled) {
      await sql`update private.flags set generation_enabled = ${enabled}`;
    },

    async setClock(instant) {
      const aheadMs = instant ? instant.getTime() - Date.now() : 0;
      await sql.unsafe(`
        create or replace function private.clock() returns timestamptz
        language sql stable set search_path = '' as $$ select now() + interval '${aheadMs} milliseconds' $$`);
      // A window that was opened in the future would not end for a long while.
      await sql`delete from private.rate_windows`;
    },

    close: () => sql.end({ timeout: 1 }),
  };
}
