CREATE TABLE stock_levels (
  company_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL,
  warehouse_id uuid NOT NULL,
  product_id uuid NOT NULL,
  qty numeric NOT NULL,
  unsellable_qty numeric NOT NULL,
  counted_at timestamptz,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  CONSTRAINT stock_levels_id_check CHECK (id = warehouse_id::text || ':' || product_id::text)
);
CREATE INDEX stock_levels_pull ON stock_levels (company_id, updated_at, id);
CREATE INDEX stock_levels_by_warehouse ON stock_levels (company_id, warehouse_id);

CREATE TABLE stock_documents (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  number text NOT NULL,
  tmp_number text,
  kind text NOT NULL CHECK (kind IN ('receipt', 'transfer', 'count', 'writeOff')),
  warehouse_id uuid NOT NULL,
  to_warehouse_id uuid,
  user_id uuid NOT NULL,
  note text NOT NULL,
  flags json NOT NULL,
  lines json NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  operation_id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  CONSTRAINT stock_documents_transfer_check CHECK ((kind = 'transfer') = (to_warehouse_id IS NOT NULL))
);
CREATE INDEX stock_documents_pull ON stock_documents (company_id, updated_at, id);
CREATE INDEX stock_documents_by_date ON stock_documents (company_id, date, created_at);

CREATE TABLE stock_movements (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  warehouse_id uuid NOT NULL,
  kind text NOT NULL,
  document_id uuid NOT NULL,
  number text NOT NULL,
  user_id uuid NOT NULL,
  occurred_at timestamptz NOT NULL,
  date date NOT NULL,
  lines json NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX stock_movements_by_warehouse ON stock_movements (company_id, warehouse_id, date);
