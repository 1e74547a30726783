/** The auth_ tables are better-auth's, so their columns keep its names. A user's id is also their profile's. */
export const accounts = `
CREATE TABLE auth_users (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	name text NOT NULL,
	email text NOT NULL UNIQUE,
	"emailVerified" boolean NOT NULL,
	image text,
	"createdAt" timestamptz NOT NULL DEFAULT now(),
	"updatedAt" timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE auth_sessions (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	"userId" uuid NOT NULL REFERENCES auth_users ON DELETE CASCADE,
	token text NOT NULL UNIQUE,
	"expiresAt" timestamptz NOT NULL,
	"ipAddress" text,
	"userAgent" text,
	"createdAt" timestamptz NOT NULL DEFAULT now(),
	"updatedAt" timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON auth_sessions ("userId");

CREATE TABLE auth_provider_accounts (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	"userId" uuid NOT NULL REFERENCES auth_users ON DELETE CASCADE,
	"providerId" text NOT NULL,
	"accountId" text NOT NULL,
	"accessToken" text,
	"refreshToken" text,
	"idToken" text,
	"accessTokenExpiresAt" timestamptz,
	"refreshTokenExpiresAt" timestamptz,
	scope text,
	password text,
	"createdAt" timestamptz NOT NULL DEFAULT now(),
	"updatedAt" timestamptz NOT NULL DEFAULT now(),
	UNIQUE ("providerId", "accountId")
);
CREATE INDEX ON auth_provider_accounts ("userId");

CREATE TABLE auth_verifications (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	identifier text NOT NULL,
	value text NOT NULL,
	"expiresAt" timestamptz NOT NULL,
	"createdAt" timestamptz NOT NULL DEFAULT now(),
	"updatedAt" timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON auth_verifications (identifier);

-- Lets a deleted account's other devices erase their copy. A hash, so that the id itself is stored nowhere.
CREATE TABLE deleted_accounts (id_hash bytea PRIMARY KEY);

CREATE TABLE rate_limits (
	key varchar(255) PRIMARY KEY,
	points integer NOT NULL DEFAULT 0,
	expire bigint
);

CREATE TABLE purchases (
	-- The store's id, which stays the same through renewals.
	id text PRIMARY KEY,
	receipt text NOT NULL,
	buyer_id uuid REFERENCES profiles ON DELETE SET NULL,
	household_id uuid REFERENCES households ON DELETE SET NULL,
	renews_at timestamptz NOT NULL
);
CREATE INDEX ON purchases (buyer_id);
CREATE INDEX ON purchases (household_id);
`;
