CREATE TABLE day_closes (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  number text NOT NULL,
  tmp_number text,
  rep_id uuid NOT NULL,
  state text NOT NULL CHECK (state IN ('submitted', 'accepted')),
  is_latest boolean NOT NULL,
  period_start timestamptz,
  period_end timestamptz NOT NULL,
  sold numeric NOT NULL,
  invoice_count integer NOT NULL,
  free_value numeric NOT NULL,
  returned numeric NOT NULL,
  credit_note_count integer NOT NULL,
  takings json NOT NULL,
  expected_cash numeric NOT NULL,
  counted_cash numeric NOT NULL CHECK (counted_cash >= 0),
  document_ids json NOT NULL,
  brought_forward json NOT NULL,
  carried_forward json NOT NULL,
  issued_numbers json NOT NULL,
  unresolved_count integer NOT NULL,
  warehouse_id uuid,
  count_lines json NOT NULL,
  stock_document_id uuid,
  note text NOT NULL,
  accepted_by uuid,
  accepted_at timestamptz,
  acceptance_note text NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  operation_id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  CONSTRAINT day_closes_period_check CHECK (period_start <= period_end),
  CONSTRAINT day_closes_accepted_check CHECK ((state = 'accepted') = (accepted_by IS NOT NULL))
);
CREATE INDEX day_closes_pull ON day_closes (company_id, updated_at, id);
CREATE INDEX day_closes_by_date ON day_closes (company_id, date, created_at);
CREATE INDEX day_closes_by_rep ON day_closes (company_id, rep_id, period_end);
CREATE INDEX day_closes_submitted ON day_closes (company_id, created_at) WHERE state = 'submitted';

CREATE INDEX review_items_failed ON review_items (company_id, user_id) WHERE kind = 'failed';
