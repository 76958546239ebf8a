CREATE TABLE otp_requests (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  requester_id uuid NOT NULL,
  action text NOT NULL,
  target_id uuid NOT NULL,
  customer_id uuid,
  amount numeric CHECK (amount >= 0),
  note text,
  state text NOT NULL CHECK (state IN ('pending', 'issued', 'used', 'denied', 'expired')),
  decided_by uuid,
  expires_at timestamptz,
  attempts_left integer CHECK (attempts_left >= 0),
  spent_by_operation_id uuid,
  code_hash text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  CONSTRAINT otp_requests_spent_check CHECK (spent_by_operation_id IS NULL OR state = 'used')
);
CREATE INDEX otp_requests_pull ON otp_requests (company_id, updated_at, id);
CREATE INDEX otp_requests_by_target ON otp_requests (company_id, target_id);

CREATE TABLE review_items (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('flagged', 'failed', 'newCustomer', 'pinRequest')),
  state text NOT NULL CHECK (state IN ('open', 'accepted', 'posted', 'dismissed', 'corrected')),
  user_id uuid NOT NULL,
  customer_id uuid,
  document_collection text NOT NULL,
  document_id uuid NOT NULL,
  number text,
  amount numeric,
  position json,
  flags json NOT NULL,
  message text NOT NULL,
  operations json NOT NULL,
  operation_ids json NOT NULL,
  resolved_by uuid,
  resolved_at timestamptz,
  resolution_note text NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX review_items_pull ON review_items (company_id, updated_at, id);
CREATE INDEX review_items_by_state ON review_items (company_id, state, created_at);
CREATE INDEX review_items_by_document ON review_items (company_id, document_id);

CREATE TABLE notifications (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  target_collection text,
  target_id uuid,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX notifications_pull ON notifications (company_id, updated_at, id);
