-- Requests run as this unprivileged role. Roles are cluster-wide, so it may exist already.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'storytelling_app') THEN
    CREATE ROLE storytelling_app NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL; -- A concurrent migration of another database created it.
END $$;

DO $$
BEGIN
  IF current_setting('is_superuser') = 'off' THEN
    GRANT storytelling_app TO CURRENT_USER;
  END IF;
EXCEPTION WHEN insufficient_privilege OR unique_violation THEN
  IF NOT pg_has_role('storytelling_app', 'MEMBER') THEN
    RAISE;
  END IF;
END $$;
