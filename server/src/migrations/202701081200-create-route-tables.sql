CREATE TABLE routes (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  rep_id uuid NOT NULL,
  date date NOT NULL,
  stops json NOT NULL,
  handed_over json NOT NULL,
  published_at timestamptz,
  published_by uuid,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX routes_pull ON routes (company_id, updated_at, id);
CREATE UNIQUE INDEX routes_by_date ON routes (company_id, date, rep_id);

CREATE TABLE visits (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  route_id uuid NOT NULL,
  rep_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  state text NOT NULL CHECK (state IN ('in_progress', 'completed', 'skipped')),
  is_unplanned boolean NOT NULL,
  position json,
  distance_m integer CHECK (distance_m >= 0),
  outcome text,
  note text NOT NULL,
  sales_total numeric NOT NULL CHECK (sales_total >= 0),
  collected_total numeric NOT NULL CHECK (collected_total >= 0),
  document_ids json NOT NULL,
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  check_out_at timestamptz,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  CONSTRAINT visits_check_out_check CHECK (check_out_at >= created_at)
);
CREATE INDEX visits_pull ON visits (company_id, updated_at, id);
CREATE INDEX visits_by_date ON visits (company_id, date, created_at);
CREATE INDEX visits_by_route ON visits (company_id, route_id);
CREATE INDEX visits_open ON visits (company_id, rep_id) WHERE state = 'in_progress';
