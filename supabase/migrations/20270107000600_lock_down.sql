-- Nothing is open to the app's key or to a user's token. Supabase grants new functions to its
-- API roles by name, so a revoke from `public` alone would leave them callable.
revoke all on schema private from public, anon, authenticated, service_role;
revoke all on all functions in schema private from public, anon, authenticated, service_role;
revoke all on all functions in schema public from public, anon, authenticated;
grant execute on all functions in schema public to service_role;

-- Whatever a later migration adds starts closed too.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated;
alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;

-- With no policies, a grant made by mistake still shows no row.
alter table private.accounts enable row level security;
alter table private.attest_keys enable row level security;
alter table private.challenges enable row level security;
alter table private.credit_events enable row level security;
alter table private.flags enable row level security;
alter table private.purchases enable row level security;
alter table private.rate_windows enable row level security;
alter table private.recovery_codes enable row level security;
alter table private.requests enable row level security;
alter table private.subscriptions enable row level security;
