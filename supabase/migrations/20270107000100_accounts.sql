-- Balances. Tables and helpers live in a schema that the API does not serve, and no API role has
-- a grant on any of them. The Edge Functions reach them through the functions in `public` alone.
create schema private;

-- Plus use is counted here, so restoring a subscription on another id does not renew its 30.
create table private.subscriptions (
  id text primary key,
  expires_at timestamptz not null,
  -- When the store's statement held. An older one never overrules a newer.
  stated_at timestamptz not null,
  month_key text not null,
  plus_used integer not null default 0 check (plus_used between 0 and 30)
);

-- No key to auth.users: clearing out old anonymous users must not destroy credits that a
-- recovery code can still claim.
create table private.accounts (
  anon_id uuid primary key,
  month_key text not null,
  free_used integer not null default 0 check (free_used between 0 and 3),
  late_refunds integer not null default 0 check (late_refunds between 0 and 3),
  pack_credits integer not null default 0 check (pack_credits >= 0),
  subscription_id text references private.subscriptions
);

create type private.credit_source as enum ('free', 'plus', 'pack');

create type private.request_status as enum (
  'withdrawn', -- its cancel arrived first
  'refused',   -- there was no credit for it
  'reserved',  -- it holds a credit while the model works
  'delivered', -- its picture was sent
  'refunded',
  'spent'      -- cancelled after delivery, past the month's late refunds
);

-- The ledger: one row a request id, so that no id runs twice.
create table private.requests (
  anon_id uuid not null references private.accounts,
  request_id uuid not null,
  status private.request_status not null,
  -- Where the credit came from, which is where a refund goes.
  source private.credit_source,
  month_key text,
  subscription_id text references private.subscriptions,
  created_at timestamptz not null,
  primary key (anon_id, request_id),
  check ((source is null) = (status in ('withdrawn', 'refused')))
);
create index requests_reserved on private.requests (anon_id) where status = 'reserved';

-- What the Store lists as recent activity.
create table private.credit_events (
  id bigint generated always as identity primary key,
  anon_id uuid not null references private.accounts,
  kind text not null check (kind in ('tryOn', 'refund', 'purchase', 'recoveredIn', 'recoveredOut')),
  source private.credit_source not null,
  amount integer not null,
  created_at timestamptz not null
);
create index credit_events_by_account on private.credit_events (anon_id, id);

-- The one place that reads the time.
create function private.clock() returns timestamptz
language sql stable set search_path = '' as $$
  select now();
$$;

create function private.month_key() returns text
language sql stable set search_path = '' as $$
  select to_char(private.clock() at time zone 'Asia/Tokyo', 'YYYY-MM');
$$;

create function private.iso(p_instant timestamptz) returns text
language sql stable set search_path = '' as $$
  select to_char(p_instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
$$;

create function private.note_event(
  p_anon_id uuid, p_kind text, p_source private.credit_source, p_amount integer
) returns void
language sql set search_path = '' as $$
  insert into private.credit_events (anon_id, kind, source, amount, created_at)
  values (p_anon_id, p_kind, p_source, p_amount, private.clock());
$$;

-- Gives a request's credit back, and tells whether that changed a balance. A monthly credit
-- returns to its own month only: a later month began whole, and must not gain one.
create function private.refund(p_request private.requests) returns boolean
language plpgsql set search_path = '' as $$
begin
  update private.requests set status = 'refunded'
  where anon_id = p_request.anon_id and request_id = p_request.request_id;
  perform private.note_event(p_request.anon_id, 'refund', p_request.source, 1);

  case p_request.source
    when 'plus' then
      update private.subscriptions set plus_used = plus_used - 1
      where id = p_request.subscription_id and month_key = p_request.month_key;
    when 'free' then
      update private.accounts set free_used = free_used - 1
      where anon_id = p_request.anon_id and month_key = p_request.month_key;
    when 'pack' then
      update private.accounts set pack_credits = pack_credits + 1 where anon_id = p_request.anon_id;
  end case;
  return found;
end $$;

-- Everything that reads or moves a credit starts here. It locks the account until the transaction
-- ends, turns the month, and refunds requests whose function died after reserving.
create function private.open_account(p_anon_id uuid) returns private.accounts
language plpgsql set search_path = '' as $$
declare
  abandoned_after constant interval := '2 minutes';
  this_month constant text := private.month_key();
  account private.accounts;
begin
  insert into private.accounts (anon_id, month_key) values (p_anon_id, this_month) on conflict do nothing;
  select * into account from private.accounts where anon_id = p_anon_id for update;

  -- Only forwards: a transaction from before midnight may get the lock after one from after it.
  update private.accounts set month_key = this_month, free_used = 0, late_refunds = 0
  where anon_id = p_anon_id and month_key < this_month;
  update private.subscriptions set month_key = this_month, plus_used = 0
  where id = account.subscription_id and month_key < this_month;

  perform private.refund(request) from private.requests request
  where anon_id = p_anon_id and status = 'reserved' and created_at < private.clock() - abandoned_after;

  select * into account from private.accounts where anon_id = p_anon_id;
  return account;
end $$;

create function private.quota(p_anon_id uuid) returns jsonb
language sql set search_path = '' as $$
  select jsonb_build_object(
    'monthKey', account.month_key,
    'freeUsed', account.free_used,
    'plusUsed', coalesce(plus.plus_used, 0),
    'packCredits', account.pack_credits,
    'plusActive', coalesce(plus.expires_at > private.clock(), false),
    'plusExpiresAt', private.iso(plus.expires_at),
    'resetsAt', private.iso(
      ((account.month_key || '-01')::timestamp + interval '1 month') at time zone 'Asia/Tokyo'
    )
  )
  from private.accounts account
  left join private.subscriptions plus on plus.id = account.subscription_id
  where account.anon_id = p_anon_id;
$$;

create function public.read_quota(p_anon_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  perform private.open_account(p_anon_id);
  return private.quota(p_anon_id);
end $$;

create function public.read_activity(p_anon_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  entries jsonb;
begin
  perform private.open_account(p_anon_id);
  select jsonb_agg(
    jsonb_build_object(
      'id', id::text, 'kind', kind, 'source', source, 'amount', amount, 'at', private.iso(created_at)
    ) order by id desc
  ) into entries
  from (select * from private.credit_events where anon_id = p_anon_id order by id desc limit 30) recent;
  return jsonb_build_object('entries', coalesce(entries, '[]'));
end $$;
