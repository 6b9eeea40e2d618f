-- Packs, Plus and recovery codes. No receipt and no code is stored.

-- Never pruned: a row here is what stops a receipt from counting twice.
create table private.purchases (
  id text primary key,
  anon_id uuid not null references private.accounts,
  product_id text not null default 'pack5',
  credits integer not null default 5,
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  created_at timestamptz not null
);
create index purchases_by_account on private.purchases (anon_id);

-- A code covers the id that made it and each id where it has been entered. So it still serves for
-- the next phone, and still reaches a credit that is refunded to the last one.
create table private.recovery_codes (
  code_hash text not null,
  anon_id uuid not null references private.accounts,
  primary key (code_hash, anon_id)
);
create index recovery_codes_by_account on private.recovery_codes (anon_id);

create function private.move_pack_credits(p_anon_id uuid, p_kind text, p_amount integer) returns void
language plpgsql set search_path = '' as $$
begin
  if p_amount <> 0 then
    update private.accounts set pack_credits = pack_credits + p_amount where anon_id = p_anon_id;
    perform private.note_event(p_anon_id, p_kind, 'pack', p_amount);
  end if;
end $$;

-- Only a new or pending purchase can change, so one grants once, whoever sends it.
create function public.record_purchase(p_anon_id uuid, p_id text, p_status text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  purchase private.purchases;
  granted boolean;
begin
  perform private.open_account(p_anon_id);
  insert into private.purchases as known (id, anon_id, status, created_at)
  values (p_id, p_anon_id, p_status, private.clock())
  on conflict (id) do update set anon_id = p_anon_id, status = p_status where known.status = 'pending';
  granted := found and p_status = 'succeeded';

  select * into purchase from private.purchases where id = p_id;
  if granted then
    perform private.move_pack_credits(p_anon_id, 'purchase', purchase.credits);
  end if;
  return jsonb_build_object('granted', granted, 'status', purchase.status, 'quota', private.quota(p_anon_id));
end $$;

create function public.record_subscription(
  p_anon_id uuid, p_id text, p_expires_at timestamptz, p_stated_at timestamptz
) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  account private.accounts;
begin
  account := private.open_account(p_anon_id);
  insert into private.subscriptions as known (id, expires_at, stated_at, month_key)
  values (p_id, p_expires_at, p_stated_at, account.month_key)
  on conflict (id) do update set expires_at = p_expires_at, stated_at = p_stated_at
  where known.stated_at <= p_stated_at;

  -- Restoring an old subscription never displaces one that runs longer.
  update private.accounts set subscription_id = (
    select id from private.subscriptions where id in (p_id, account.subscription_id)
    order by expires_at desc, id limit 1
  )
  where anon_id = p_anon_id;
  return public.read_quota(p_anon_id);
end $$;

create function public.add_recovery_code(p_anon_id uuid, p_code_hash text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  account private.accounts;
begin
  account := private.open_account(p_anon_id);
  insert into private.recovery_codes (code_hash, anon_id)
  select p_code_hash, p_anon_id
  where account.pack_credits > 0
    or exists (select from private.purchases where anon_id = p_anon_id and status = 'succeeded')
    or exists (select from private.recovery_codes where anon_id = p_anon_id);
  return jsonb_build_object('added', found);
end $$;

create function public.recover_credits(p_anon_id uuid, p_code_hash text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  holders constant uuid[] := array(select anon_id from private.recovery_codes where code_hash = p_code_hash);
  holder uuid;
  account private.accounts;
  moved integer := 0;
begin
  if cardinality(holders) = 0 then
    return jsonb_build_object('refusal', 'invalidRecoveryCode');
  end if;

  -- Every account is locked first, and in order, so that two calls never wait for each other.
  perform from private.accounts where anon_id = any (holders || p_anon_id) order by anon_id for update;
  perform private.open_account(p_anon_id);

  foreach holder in array array_remove(holders, p_anon_id) loop
    account := private.open_account(holder);
    moved := moved + account.pack_credits;
    perform private.move_pack_credits(holder, 'recoveredOut', -account.pack_credits);
  end loop;

  perform private.move_pack_credits(p_anon_id, 'recoveredIn', moved);
  insert into private.recovery_codes (code_hash, anon_id) values (p_code_hash, p_anon_id)
  on conflict do nothing;
  return jsonb_build_object('moved', moved, 'quota', private.quota(p_anon_id));
end $$;
