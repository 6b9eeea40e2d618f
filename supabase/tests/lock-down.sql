begin;
select plan(6);

create temporary view app_roles as select unnest(array['anon', 'authenticated']) as role;
create temporary view our_tables as
  select * from pg_class
  where relnamespace in ('public'::regnamespace, 'private'::regnamespace) and relkind in ('r', 'v', 'm', 'p');
create temporary view our_functions as
  select * from pg_proc where pronamespace in ('public'::regnamespace, 'private'::regnamespace);

-- What a later migration might add is judged along with the rest.
create table public.added_later (id integer);
create function public.called_later() returns integer language sql set search_path = '' as 'select 1';

select is_empty(
  $$ select role, relname from app_roles, our_tables
     where has_table_privilege(role, oid, 'select, insert, update, delete, truncate, references, trigger') $$,
  'the app can touch no table'
);
select is_empty(
  $$ select role, proname from app_roles, our_functions where has_function_privilege(role, oid, 'execute') $$,
  'the app can call no function'
);
select is_empty(
  $$ select relname from our_tables where not relrowsecurity and relname <> 'added_later' $$,
  'every table has row security'
);
select is_empty(
  $$ select proname from our_functions where proconfig is distinct from array['search_path=""'] $$,
  'every function fixes its search path'
);
select ok(
  has_function_privilege('service_role', 'public.reserve_credit(uuid, uuid, text, bigint)', 'execute'),
  'the Edge Functions can call the entry points'
);
select is_empty(
  $$ select relname from our_tables
     where relname <> 'added_later' and has_table_privilege('service_role', oid, 'insert, update, delete') $$,
  'and cannot go round them'
);

select * from finish();
rollback;
