begin;
select plan(32);

create function pg_temp.id(name text) returns uuid language sql as $$ select md5(name)::uuid $$;

create or replace function private.clock() returns timestamptz language sql stable as $$
  select current_setting('test.clock')::timestamptz;
$$;

create function pg_temp.set_clock(instant text) returns void language plpgsql as $$
begin
  perform set_config('test.clock', instant, true);
end $$;

-- As free used / Plus used / pack left.
create function pg_temp.balance(who text) returns text language sql as $$
  select concat_ws('/', quota ->> 'freeUsed', quota ->> 'plusUsed', quota ->> 'packCredits')
  from public.read_quota(pg_temp.id(who)) quota;
$$;

create function pg_temp.reserve(who text, request text) returns text language sql as $$
  select coalesce(answer ->> 'source', answer ->> 'refusal')
  from public.reserve_credit(pg_temp.id(who), pg_temp.id(request), null, null) answer;
$$;

create function pg_temp.finish(who text, request text, has_picture boolean) returns boolean language sql as $$
  select (public.finish_request(pg_temp.id(who), pg_temp.id(request), has_picture) ->> 'deliver')::boolean;
$$;

create function pg_temp.deliver(who text, request text) returns boolean language sql as $$
  select pg_temp.reserve(who, request);
  select pg_temp.finish(who, request, true);
$$;

create function pg_temp.cancel(who text, request text) returns text language sql as $$
  select public.cancel_request(pg_temp.id(who), pg_temp.id(request)) ->> 'credit';
$$;

-- The last seconds of a month in Tokyo, with a credit of each kind reserved
select pg_temp.set_clock('2030-01-31 23:59:50+09');
select is(public.read_quota(pg_temp.id('free')) ->> 'monthKey', '2030-01', 'it is January until midnight');
select is(public.read_quota(pg_temp.id('free')) ->> 'resetsAt', '2030-01-31T15:00:00.000Z', 'in Tokyo');

select public.record_subscription(pg_temp.id('plus'), 'test:plus', '2030-02-10', '2030-01-10');
select public.record_purchase(pg_temp.id('pack'), 'test:pack', 'succeeded');
select pg_temp.deliver('pack', 'spend ' || n) from generate_series(1, 3) n;
select pg_temp.deliver('free', 'sent in January');
select is(pg_temp.reserve(who, 'old'), who, who || ' reserves its kind') from unnest('{free,plus,pack}'::text[]) who;

-- Refunds across midnight
select pg_temp.set_clock('2030-02-01 00:00:00+09');
select is(pg_temp.balance('pack'), '0/0/4', 'midnight brings the free ones back, and keeps the pack');
select pg_temp.deliver(who, 'new'), pg_temp.finish(who, 'old', false) from unnest('{free,plus,pack}'::text[]) who;
select is(pg_temp.balance('free'), '1/0/0', 'a free credit of January adds nothing to February');
select is(pg_temp.balance('plus'), '0/1/0', 'nor does a Plus credit');
select is(pg_temp.balance('pack'), '1/0/5', 'a pack credit comes back');
select is(pg_temp.cancel('free', 'sent in January'), 'refunded', 'a picture lost last month is settled');
select is(
  (select late_refunds from private.accounts where anon_id = pg_temp.id('free')), 0,
  'and uses up no late refund, since it gave nothing'
);

select pg_temp.set_clock('2030-01-31 23:59:59+09');
select is(pg_temp.balance('free'), '1/0/0', 'a call from before midnight does not turn the month back');

-- A function that dies
select pg_temp.set_clock('2030-02-02 12:00+09');
select pg_temp.reserve('free', 'abandoned');
select pg_temp.set_clock('2030-02-02 12:01:30+09');
select is(pg_temp.balance('free'), '2/0/0', 'a reservation outlasts the slowest model');
select pg_temp.set_clock('2030-02-02 12:02:01+09');
select is(pg_temp.balance('free'), '1/0/0', 'and then comes back by itself');
select is(pg_temp.finish('free', 'abandoned', true), false, 'after which its picture may not leave');
select is(pg_temp.cancel('free', 'abandoned'), 'refunded', 'a cancel learns of the refund');
select is(pg_temp.balance('free'), '1/0/0', 'and does not repeat it');

-- Plus
select public.record_subscription(pg_temp.id('plus'), 'test:lapsed', '2029-01-01', '2030-02-02');
select is(pg_temp.reserve('plus', 'subscribed'), 'plus', 'a lapsed subscription does not displace a live one');
select pg_temp.set_clock('2030-02-10');
select is(pg_temp.reserve('plus', 'lapsed'), 'free', 'Plus lapses at its expiry');

-- A payment that is pending
select public.record_purchase(pg_temp.id('slow'), 'test:slow', 'pending');
select is(pg_temp.balance('slow'), '0/0/0', 'a pending purchase grants nothing');
select public.record_purchase(pg_temp.id('slow'), 'test:slow', status)
from unnest('{succeeded,pending,succeeded}'::text[]) status;
select is(pg_temp.balance('slow'), '0/0/5', 'once paid it grants once, in whatever order the news comes');

-- Recovery while a try-on is under way
select pg_temp.deliver('pack', 'use ' || n) from generate_series(1, 3) n;
select pg_temp.reserve('pack', 'under way');
select public.add_recovery_code(pg_temp.id('pack'), 'test code');
select is(public.recover_credits(pg_temp.id('second'), 'test code') ->> 'moved', '3', 'a code moves what is left');
select pg_temp.finish('pack', 'under way', false);
select is(
  public.recover_credits(pg_temp.id('third'), 'test code') ->> 'moved', '4',
  'it follows the credits, and reaches one that was refunded behind them'
);
select is(pg_temp.balance('pack'), '3/0/0', 'free use stays where it was');
select is(pg_temp.balance('second'), '0/0/0', 'and no copy stays behind');

-- Pruning
select public.issue_challenge(pg_temp.id('free')), public.admit(pg_temp.id('free'), 'quota', 1);
select pg_temp.set_clock('2030-02-12');
select public.admit(gen_random_uuid(), 'quota', 1) from generate_series(1, 20);
select is_empty($$ select from private.challenges $$, 'calls prune expired challenges');
select is_empty($$ select from private.rate_windows where anon_id = pg_temp.id('free') $$, 'and old windows');
select is(pg_temp.reserve('free', 'new'), 'duplicateRequest', 'recent requests are remembered');

select pg_temp.set_clock('2030-06-01');
select public.admit(gen_random_uuid(), 'quota', 1) from generate_series(1, 20);
select is_empty($$ select from private.requests where source is distinct from 'pack' $$, 'old requests go');
select is_empty($$ select from private.credit_events $$, 'and so does old activity');
select is(pg_temp.cancel('pack', 'use 3'), 'refunded', 'but a paid picture that was lost is still refunded');
select is(
  public.record_purchase(pg_temp.id('pack'), 'test:pack', 'succeeded') ->> 'granted', 'false',
  'and a receipt is never forgotten'
);

select * from finish();
rollback;
