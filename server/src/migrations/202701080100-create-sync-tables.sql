-- Record tables have no foreign keys. Core checks each reference while the company's commit counter is locked, and
-- referenced records are never deleted, so a per-row check would only slow bulk inserts.

-- Every writer locks its company's row, so timestamps rise in commit order.
CREATE TABLE commit_counters (
  company_id uuid PRIMARY KEY,
  last_commit_at timestamptz NOT NULL DEFAULT 'epoch',
  -- Timestamps by collection. They let a pull skip the tables that have not changed.
  last_changes jsonb NOT NULL DEFAULT '{}',
  last_removals jsonb NOT NULL DEFAULT '{}'
);

-- A device's checkpoint that is missing here shows that the database was restored from an older backup.
CREATE TABLE commits (
  company_id uuid NOT NULL,
  committed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, committed_at)
);

-- Records that were deleted or changed owner. owner_ids are the users and warehouses that owned them before.
CREATE TABLE tombstones (
  company_id uuid NOT NULL,
  collection text NOT NULL,
  removed_at timestamptz NOT NULL,
  record_id text COLLATE "C" NOT NULL,
  owner_ids uuid[] NOT NULL,
  PRIMARY KEY (company_id, collection, removed_at, record_id)
);

-- What a user could see until a change of role or warehouses.
CREATE TABLE previous_scopes (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  ended_at timestamptz NOT NULL,
  is_manager boolean NOT NULL,
  owner_ids uuid[] NOT NULL,
  PRIMARY KEY (company_id, user_id, ended_at)
);

CREATE TABLE counters (
  company_id uuid NOT NULL,
  id text NOT NULL,
  value bigint NOT NULL CHECK (value > 0),
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);

CREATE TABLE operations (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  device_id text,
  type text NOT NULL,
  payload json NOT NULL,
  result json NOT NULL,
  created_at timestamptz NOT NULL,
  seen_at timestamptz,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
