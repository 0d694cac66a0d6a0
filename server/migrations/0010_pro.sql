create type store as enum ('appStore', 'googlePlay');
create type plan_id as enum ('monthly', 'yearly');

-- One row per store subscription, as of its last verification.
create table purchases (
  id bigint generated always as identity primary key,
  store store not null,
  -- Identifies the subscription in its store across renewals.
  store_key text not null,
  user_id uuid not null references users on delete cascade,
  plan_id plan_id not null,
  is_active boolean not null,
  -- Set when a later purchase names this one as its predecessor. It can never become active again.
  is_replaced boolean not null default false,
  will_renew boolean not null,
  expires_at timestamptz not null,
  checked_at timestamptz not null,
  next_check_at timestamptz,
  unique (store, store_key),
  check (not (is_active and is_replaced))
);
create index on purchases (user_id);
create index on purchases (next_check_at) where next_check_at is not null;

create table apple_identities (
  -- The identity token's sub claim.
  subject text primary key,
  user_id uuid not null references users on delete cascade,
  -- Kept only to revoke the authorization when the account is deleted.
  refresh_token text not null
);
create index on apple_identities (user_id);

create table apple_nonces (
  nonce_hash text primary key,
  expires_at timestamptz not null
);

create index albums_vault_list on albums (added_at, id) where status = 'vault';
