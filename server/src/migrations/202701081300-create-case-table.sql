CREATE TABLE cases (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  number text NOT NULL,
  tmp_number text,
  customer_id uuid NOT NULL,
  order_id uuid,
  invoice_id uuid,
  opened_by uuid NOT NULL,
  subject text NOT NULL,
  notes text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'in_progress', 'closed')),
  thread json NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  operation_id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number)
);
CREATE INDEX cases_pull ON cases (company_id, updated_at, id);
CREATE INDEX cases_by_date ON cases (company_id, date, created_at);
