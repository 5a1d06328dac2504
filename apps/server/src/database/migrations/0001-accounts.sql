GRANT USAGE ON SCHEMA public TO storytelling_app;

CREATE FUNCTION get_user_id() RETURNS uuid
LANGUAGE sql STABLE
RETURN nullif(current_setting('app.user_id', true), '')::uuid;

CREATE FUNCTION enqueue_job(
  job_name text,
  payload json,
  job_key text DEFAULT NULL,
  priority integer DEFAULT NULL,
  delay_ms bigint DEFAULT 0
) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    job_name, payload,
    run_at := now() + delay_ms * interval '1 millisecond', job_key := job_key, priority := priority,
    -- A worker skips the flags of the jobs that are at their maxConcurrency.
    flags := ARRAY[job_name]
  );
END $$;

-- One row. A restore from backup replaces the epoch, which invalidates every cursor.
CREATE TABLE database_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO database_epoch DEFAULT VALUES;
GRANT SELECT ON database_epoch TO storytelling_app;

CREATE TABLE app_user (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email) AND char_length(email) <= 254),
  display_name text CHECK (char_length(display_name) BETWEEN 1 AND 80),
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'es')),
  is_digest_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  trial_started_at timestamptz NOT NULL DEFAULT now(),
  entitlement_active_until timestamptz
);
ALTER TABLE app_user ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_row ON app_user USING (id = get_user_id());
GRANT SELECT, UPDATE (display_name, language, is_digest_enabled) ON app_user TO storytelling_app;

CREATE TABLE sign_in_code (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Both hashes are keyed with SIGNING_SECRET.
  email_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_code (email_hash, created_at);

CREATE TABLE session (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  device_name text CHECK (char_length(device_name) <= 80),
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON session (user_id);

CREATE TABLE rate_limit (
  key_hash bytea PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE feedback (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  category text NOT NULL CHECK (category IN ('bug', 'idea', 'other')),
  message text NOT NULL CHECK (char_length(message) BETWEEN 10 AND 2000),
  app_version text NOT NULL CHECK (char_length(app_version) <= 80),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
ALTER TABLE feedback ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON feedback USING (user_id = get_user_id());
GRANT INSERT ON feedback TO storytelling_app;
