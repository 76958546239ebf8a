CREATE TABLE customers (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  code text NOT NULL,
  code_key text COLLATE "C" NOT NULL,
  name text NOT NULL,
  phone text NOT NULL,
  address text NOT NULL,
  lat float8 CHECK (lat BETWEEN -90 AND 90),
  lng float8 CHECK (lng BETWEEN -180 AND 180),
  credit_limit numeric CHECK (credit_limit >= 0),
  terms_days integer NOT NULL CHECK (terms_days >= 0),
  balance numeric NOT NULL,
  credit numeric NOT NULL CHECK (credit >= 0),
  uninvoiced_total numeric NOT NULL CHECK (uninvoiced_total >= 0),
  credit_limit_changed_at timestamptz,
  pin_changed_at timestamptz,
  debt_increases json NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  -- DEFERRABLE moves the check to the end of the statement, so that one push can swap two codes.
  UNIQUE (company_id, code_key) DEFERRABLE,
  CONSTRAINT customers_pin_check CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX customers_pull ON customers (company_id, updated_at, id);

CREATE TABLE products (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  sku text NOT NULL,
  sku_key text COLLATE "C" NOT NULL,
  name text NOT NULL,
  uom text NOT NULL,
  price numeric NOT NULL CHECK (price >= 0),
  taxable boolean NOT NULL,
  active boolean NOT NULL,
  price_history json NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, sku_key) DEFERRABLE
);
CREATE INDEX products_pull ON products (company_id, updated_at, id);

CREATE TABLE listed_groups (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  product_ids json NOT NULL,
  sort_order integer NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX listed_groups_pull ON listed_groups (company_id, updated_at, id);

CREATE TABLE promotions (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  product_id uuid NOT NULL,
  buy_qty numeric NOT NULL CHECK (buy_qty > 0),
  free_product_id uuid NOT NULL,
  free_qty numeric NOT NULL CHECK (free_qty > 0),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  active boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX promotions_pull ON promotions (company_id, updated_at, id);
