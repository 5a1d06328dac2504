-- A locked job with no unexpired row here has lost its worker.
CREATE TABLE job_heartbeat (
  job_id bigint PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
