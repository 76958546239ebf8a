CREATE TABLE companies (
  company_id uuid NOT NULL,
  id uuid NOT NULL CHECK (id = company_id),
  name text NOT NULL,
  address text NOT NULL,
  phone text NOT NULL,
  tax_id text NOT NULL,
  currency text NOT NULL,
  time_zone text NOT NULL,
  tax_rate numeric NOT NULL CHECK (tax_rate BETWEEN 0 AND 1),
  tax_rate_history json NOT NULL,
  allow_negative_stock boolean NOT NULL,
  geofence_enabled boolean NOT NULL,
  geofence_radius_m float8 NOT NULL CHECK (geofence_radius_m > 0),
  geofence_changed_at timestamptz,
  otp_actions json NOT NULL,
  return_threshold numeric NOT NULL CHECK (return_threshold >= 0),
  new_customer_credit_limit numeric NOT NULL CHECK (new_customer_credit_limit >= 0),
  invoice_prefix text NOT NULL,
  first_invoice_number integer NOT NULL CHECK (first_invoice_number > 0),
  feature_roles json NOT NULL,
  has_documents boolean NOT NULL,
  has_invoices boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX companies_pull ON companies (company_id, updated_at, id);

CREATE TABLE users (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  display_name text NOT NULL,
  -- Stored in lower case. Unique across companies, because signing in names no company.
  email text NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'rep')),
  csr boolean NOT NULL CHECK (NOT csr OR role = 'manager'),
  journal_ids json NOT NULL,
  warehouse_ids json NOT NULL,
  active boolean NOT NULL,
  signature_url text,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX users_pull ON users (company_id, updated_at, id);

CREATE TABLE warehouses (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('main', 'van')),
  owner_user_id uuid,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX warehouses_pull ON warehouses (company_id, updated_at, id);

CREATE TABLE journals (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('cash', 'bank')),
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX journals_pull ON journals (company_id, updated_at, id);
