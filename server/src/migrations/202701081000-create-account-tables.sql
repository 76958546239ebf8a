-- An invited user has no row until they choose a password.
CREATE TABLE credentials (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  password_hash text NOT NULL,
  PRIMARY KEY (company_id, user_id)
);

-- Mailed with an invitation or a password reset.
CREATE TABLE password_codes (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, user_id, code_hash)
);

-- One row per signed-in device. Deleting it invalidates that device's tokens.
CREATE TABLE sessions (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  device_id text,
  device_name text NOT NULL,
  -- The generation of the newest refresh token that was used. Older generations are refused.
  refresh_generation integer NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  last_sync_at timestamptz,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX sessions_by_user ON sessions (company_id, user_id);

-- Reactivating a user must not revive the tokens on a lost phone or a code in an old e-mail.
CREATE FUNCTION revoke_user_access() RETURNS trigger LANGUAGE plpgsql AS '
BEGIN
  DELETE FROM sessions WHERE company_id = NEW.company_id AND user_id = NEW.id;
  DELETE FROM password_codes WHERE company_id = NEW.company_id AND user_id = NEW.id;
  RETURN NULL;
END';
CREATE TRIGGER users_deactivated AFTER UPDATE ON users
  FOR EACH ROW WHEN (OLD.active AND NOT NEW.active) EXECUTE FUNCTION revoke_user_access();

-- Never updated or deleted, because a document keeps the signature it was signed with.
CREATE TABLE signatures (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  image bytea NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);

-- rate-limiter-flexible requires these columns in this order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE INDEX operations_by_type ON operations (company_id, type, updated_at);
