-- What comes before every call: the rate limit, the kill switch and a little housekeeping.
create table private.flags (
  only_row boolean primary key default true check (only_row),
  generation_enabled boolean not null
);
insert into private.flags (generation_enabled) values (true);

create table private.rate_windows (
  anon_id uuid not null,
  call text not null,
  ends_at timestamptz not null,
  calls integer not null,
  primary key (anon_id, call)
);

create index rate_windows_by_age on private.rate_windows (ends_at);
create index challenges_by_age on private.challenges (expires_at);
create index credit_events_by_age on private.credit_events (created_at);

-- A request stays while its refund could matter, and a pack credit never lapses.
alter table private.requests add column prunable boolean not null generated always as (
  status not in ('reserved', 'delivered') or source <> 'pack'
) stored;
create index requests_by_age on private.requests (created_at) where prunable;

-- A batch is more than one rate window can add, so pruning keeps up with no scheduler.
-- It skips locked rows, and so never waits.
create function private.prune() returns void
language plpgsql set search_path = '' as $$
declare
  batch constant integer := 250;
  moment constant timestamptz := private.clock();
  kept_since constant timestamptz := moment - interval '90 days';
begin
  delete from private.challenges where ctid = any (array(
    select ctid from private.challenges where expires_at < moment
    order by expires_at limit batch for update skip locked
  ));
  delete from private.rate_windows where ctid = any (array(
    select ctid from private.rate_windows where ends_at < moment - interval '1 day'
    order by ends_at limit batch for update skip locked
  ));
  delete from private.requests where ctid = any (array(
    select ctid from private.requests where prunable and created_at < kept_since
    order by created_at limit batch for update skip locked
  ));
  delete from private.credit_events where ctid = any (array(
    select ctid from private.credit_events where created_at < kept_since
    order by created_at limit batch for update skip locked
  ));
end $$;

-- Counts a call. It also brings the kill switch and the caller's App Attest key, which keeps a
-- try-on to three round trips.
create function public.admit(p_anon_id uuid, p_call text, p_per_minute integer) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  moment constant timestamptz := private.clock();
  rate private.rate_windows;
begin
  insert into private.rate_windows as running (anon_id, call, ends_at, calls)
  values (p_anon_id, p_call, moment + interval '1 minute', 1)
  on conflict (anon_id, call) do update set
    ends_at = case when running.ends_at > moment then running.ends_at else excluded.ends_at end,
    calls = case when running.ends_at > moment then running.calls + 1 else 1 end
  returning * into rate;

  if rate.calls > p_per_minute then
    return jsonb_build_object('retryAfterSeconds', ceil(extract(epoch from rate.ends_at - moment)));
  end if;
  if rate.calls = 1 then
    perform private.prune();
  end if;

  return jsonb_build_object(
    'generationEnabled', exists (select from private.flags where generation_enabled),
    'attestKey', (
      select jsonb_build_object('keyId', key_id, 'publicKey', public_key)
      from private.attest_keys where anon_id = p_anon_id
    )
  );
end $$;
