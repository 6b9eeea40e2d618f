-- App Attest. Play Integrity needs nothing stored.
create table private.challenges (
  challenge uuid primary key default gen_random_uuid(),
  anon_id uuid not null,
  expires_at timestamptz not null
);

-- One key an id. A phone that has lost its key registers another in its place.
create table private.attest_keys (
  anon_id uuid primary key,
  key_id text not null unique,
  public_key text not null,
  counter bigint not null default 0
);

create function public.issue_challenge(p_anon_id uuid) returns jsonb
language sql security definer set search_path = '' as $$
  insert into private.challenges (anon_id, expires_at)
  values (p_anon_id, private.clock() + interval '5 minutes')
  returning jsonb_build_object('challenge', challenge);
$$;

create function public.register_key(p_anon_id uuid, p_challenge uuid, p_key_id text, p_public_key text)
returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.challenges
  where challenge = p_challenge and anon_id = p_anon_id and expires_at > private.clock();
  -- Registering a known key again would hand it to someone else, or turn its counter back.
  if not found or exists (select from private.attest_keys where key_id = p_key_id) then
    return jsonb_build_object('registered', false);
  end if;

  insert into private.attest_keys (anon_id, key_id, public_key) values (p_anon_id, p_key_id, p_public_key)
  on conflict (anon_id) do update set key_id = p_key_id, public_key = p_public_key, counter = 0;
  return jsonb_build_object('registered', true);
end $$;

-- False for a replay, whose counter does not rise.
create function private.advance_counter(p_anon_id uuid, p_key_id text, p_counter bigint) returns boolean
language plpgsql set search_path = '' as $$
begin
  update private.attest_keys set counter = p_counter
  where anon_id = p_anon_id and key_id = p_key_id and counter < p_counter;
  return found;
end $$;
