CREATE TABLE orders (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  number text NOT NULL,
  tmp_number text,
  customer_id uuid NOT NULL,
  rep_id uuid NOT NULL,
  warehouse_id uuid NOT NULL,
  state text NOT NULL CHECK (state IN ('draft', 'confirmed', 'invoiced', 'cancelled')),
  cancel_reason text,
  invoice_id uuid,
  tax_rate numeric NOT NULL CHECK (tax_rate BETWEEN 0 AND 1),
  subtotal numeric NOT NULL CHECK (subtotal >= 0),
  tax numeric NOT NULL CHECK (tax >= 0),
  total numeric NOT NULL,
  signed_at timestamptz,
  signed_by uuid,
  signature_url text,
  position json,
  flags json NOT NULL,
  lines json NOT NULL,
  removed_lines json NOT NULL,
  events json NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  CONSTRAINT orders_total_check CHECK (total = subtotal + tax),
  CONSTRAINT orders_invoice_check CHECK ((state = 'invoiced') = (invoice_id IS NOT NULL))
)
-- With the default of 2 KB, compressing the lines of an ordinary order takes longer than storing it.
WITH (toast_tuple_target = 4080);
CREATE INDEX orders_pull ON orders (company_id, updated_at, id);
CREATE INDEX orders_by_date ON orders (company_id, date, created_at);
CREATE INDEX orders_by_customer ON orders (company_id, customer_id, date);
CREATE INDEX orders_open ON orders (company_id, id) WHERE state IN ('draft', 'confirmed');

CREATE TABLE invoices (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  number text NOT NULL,
  tmp_number text,
  order_id uuid,
  customer_id uuid NOT NULL,
  rep_id uuid NOT NULL,
  subtotal numeric NOT NULL CHECK (subtotal >= 0),
  tax numeric NOT NULL CHECK (tax >= 0),
  total numeric NOT NULL,
  residual numeric NOT NULL,
  state text NOT NULL CHECK (state IN ('open', 'partial', 'paid', 'reversed')),
  returned_quantities json NOT NULL,
  is_fully_returned boolean NOT NULL,
  is_opening boolean NOT NULL,
  due_date date NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  operation_id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, order_id),
  CONSTRAINT invoices_total_check CHECK (total = subtotal + tax),
  CONSTRAINT invoices_residual_check CHECK (residual BETWEEN 0 AND total),
  CONSTRAINT invoices_settled_check CHECK ((residual = 0) = (state IN ('paid', 'reversed'))),
  CONSTRAINT invoices_opening_check CHECK (is_opening = (order_id IS NULL))
);
-- An opening document keeps its number from another system, which is unique only for its customer.
CREATE UNIQUE INDEX invoices_number ON invoices (company_id, number) WHERE NOT is_opening;
CREATE UNIQUE INDEX invoices_opening_number ON invoices (company_id, customer_id, number) WHERE is_opening;
CREATE INDEX invoices_pull ON invoices (company_id, updated_at, id);
CREATE INDEX invoices_by_date ON invoices (company_id, date, created_at);
CREATE INDEX invoices_by_customer ON invoices (company_id, customer_id, date);
CREATE INDEX invoices_open ON invoices (company_id, customer_id) WHERE residual > 0;

CREATE TABLE credit_notes (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  number text NOT NULL,
  tmp_number text,
  invoice_id uuid,
  invoice_number text,
  customer_id uuid NOT NULL,
  rep_id uuid NOT NULL,
  warehouse_id uuid,
  reason text NOT NULL,
  tax_rate numeric NOT NULL CHECK (tax_rate BETWEEN 0 AND 1),
  subtotal numeric NOT NULL CHECK (subtotal >= 0),
  tax numeric NOT NULL CHECK (tax >= 0),
  total numeric NOT NULL,
  allocations json NOT NULL,
  unallocated numeric NOT NULL,
  approved_by uuid,
  signature_url text,
  position json,
  flags json NOT NULL,
  is_opening boolean NOT NULL,
  lines json NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  operation_id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  CONSTRAINT credit_notes_total_check CHECK (total = subtotal + tax),
  CONSTRAINT credit_notes_unallocated_check CHECK (unallocated BETWEEN 0 AND total),
  CONSTRAINT credit_notes_opening_check CHECK (is_opening = (invoice_id IS NULL))
);
CREATE UNIQUE INDEX credit_notes_number ON credit_notes (company_id, number) WHERE NOT is_opening;
CREATE UNIQUE INDEX credit_notes_opening_number ON credit_notes (company_id, customer_id, number) WHERE is_opening;
CREATE INDEX credit_notes_pull ON credit_notes (company_id, updated_at, id);
CREATE INDEX credit_notes_by_date ON credit_notes (company_id, date, created_at);
CREATE INDEX credit_notes_by_customer ON credit_notes (company_id, customer_id, date);
CREATE INDEX credit_notes_unallocated ON credit_notes (company_id, customer_id) WHERE unallocated > 0;

CREATE TABLE payments (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  number text NOT NULL,
  tmp_number text,
  customer_id uuid NOT NULL,
  journal_id uuid NOT NULL,
  rep_id uuid NOT NULL,
  amount numeric NOT NULL CHECK (amount > 0),
  reference text NOT NULL,
  allocations json NOT NULL,
  pending_allocations json NOT NULL,
  unallocated numeric NOT NULL,
  state text NOT NULL CHECK (state IN ('posted', 'reversed')),
  reversal_id uuid,
  position json,
  flags json NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  operation_id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  CONSTRAINT payments_unallocated_check CHECK (unallocated BETWEEN 0 AND amount),
  CONSTRAINT payments_reversal_check CHECK ((state = 'reversed') = (reversal_id IS NOT NULL))
);
CREATE INDEX payments_pull ON payments (company_id, updated_at, id);
CREATE INDEX payments_by_date ON payments (company_id, date, created_at);
CREATE INDEX payments_by_customer ON payments (company_id, customer_id, date);
CREATE INDEX payments_unallocated ON payments (company_id, customer_id) WHERE unallocated > 0;

CREATE TABLE payment_reversals (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  number text NOT NULL,
  tmp_number text,
  payment_id uuid NOT NULL,
  payment_number text NOT NULL,
  customer_id uuid NOT NULL,
  journal_id uuid NOT NULL,
  user_id uuid NOT NULL,
  amount numeric NOT NULL CHECK (amount > 0),
  reason text NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  operation_id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  UNIQUE (company_id, payment_id)
);
CREATE INDEX payment_reversals_pull ON payment_reversals (company_id, updated_at, id);
CREATE INDEX payment_reversals_by_date ON payment_reversals (company_id, date, created_at);
CREATE INDEX payment_reversals_by_customer ON payment_reversals (company_id, customer_id, date);
