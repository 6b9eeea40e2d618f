-- The life of a try-on: reserve a credit, then deliver or refund. Every step holds the account's lock.

-- Takes a credit, if there is one, and writes the request's row either way.
-- Plus, then free, then pack: what lapses goes before what was paid for and keeps.
create function private.take_credit(p_account private.accounts, p_request_id uuid)
returns private.credit_source
language plpgsql set search_path = '' as $$
declare
  plus private.subscriptions;
  taken private.credit_source;
begin
  update private.subscriptions set plus_used = plus_used + 1
  where id = p_account.subscription_id and expires_at > private.clock() and plus_used < 30
  returning * into plus;

  if found then
    taken := 'plus';
  elsif p_account.free_used < 3 then
    taken := 'free';
    update private.accounts set free_used = free_used + 1 where anon_id = p_account.anon_id;
  elsif p_account.pack_credits > 0 then
    taken := 'pack';
    update private.accounts set pack_credits = pack_credits - 1 where anon_id = p_account.anon_id;
  else
    insert into private.requests (anon_id, request_id, status, created_at)
    values (p_account.anon_id, p_request_id, 'refused', private.clock());
    return null;
  end if;

  insert into private.requests (anon_id, request_id, status, source, month_key, subscription_id, created_at)
  values (
    p_account.anon_id, p_request_id, 'reserved', taken,
    coalesce(plus.month_key, p_account.month_key), plus.id, private.clock()
  );
  perform private.note_event(p_account.anon_id, 'tryOn', taken, -1);
  return taken;
end $$;

-- Why this id may not run, if it has been seen before.
create function public.check_request(p_anon_id uuid, p_request_id uuid) returns jsonb
language sql security definer set search_path = '' as $$
  select jsonb_build_object('refusal', (
    select case status when 'withdrawn' then 'cancelled' else 'duplicateRequest' end
    from private.requests where anon_id = p_anon_id and request_id = p_request_id
  ));
$$;

-- The key and counter are those of an App Attest assertion, and null with Play Integrity.
create function public.reserve_credit(p_anon_id uuid, p_request_id uuid, p_key_id text, p_counter bigint)
returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  account private.accounts;
  seen jsonb;
  taken private.credit_source;
begin
  account := private.open_account(p_anon_id);

  seen := public.check_request(p_anon_id, p_request_id);
  if seen ->> 'refusal' is not null then
    return seen;
  end if;
  if p_key_id is not null and not private.advance_counter(p_anon_id, p_key_id, p_counter) then
    return jsonb_build_object('refusal', 'attestationRefused');
  end if;

  taken := private.take_credit(account, p_request_id);
  if taken is null then
    return jsonb_build_object('refusal', 'noCredits', 'quota', private.quota(p_anon_id));
  end if;
  return jsonb_build_object('source', taken);
end $$;

-- Called once the model has answered. The picture may be sent only if this says `deliver`:
-- otherwise a cancel has already taken the credit back.
create function public.finish_request(p_anon_id uuid, p_request_id uuid, p_has_picture boolean)
returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  request private.requests;
  deliver boolean := false;
begin
  perform private.open_account(p_anon_id);
  select * into request from private.requests
  where anon_id = p_anon_id and request_id = p_request_id and status = 'reserved';

  if found and p_has_picture then
    deliver := true;
    update private.requests set status = 'delivered' where anon_id = p_anon_id and request_id = p_request_id;
  elsif found then
    perform private.refund(request);
  end if;
  return jsonb_build_object('deliver', deliver, 'quota', private.quota(p_anon_id));
end $$;

-- Settles a request for good. The server cannot tell whether a picture that it sent arrived,
-- so it takes the app's word for that three times a month.
create function public.cancel_request(p_anon_id uuid, p_request_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  account private.accounts;
  request private.requests;
  credit text;
begin
  account := private.open_account(p_anon_id);
  select * into request from private.requests
  where anon_id = p_anon_id and request_id = p_request_id for update;

  if not found then
    insert into private.requests (anon_id, request_id, status, created_at)
    values (p_anon_id, p_request_id, 'withdrawn', private.clock());
  elsif request.status = 'reserved' then
    perform private.refund(request);
  elsif request.status = 'delivered' and account.late_refunds < 3 then
    if private.refund(request) then
      update private.accounts set late_refunds = late_refunds + 1 where anon_id = p_anon_id;
    end if;
  elsif request.status = 'delivered' then
    update private.requests set status = 'spent' where anon_id = p_anon_id and request_id = p_request_id;
  end if;

  select case when source is null then 'unused' else status::text end into credit
  from private.requests where anon_id = p_anon_id and request_id = p_request_id;
  return jsonb_build_object('credit', credit, 'quota', private.quota(p_anon_id));
end $$;
