CREATE TABLE story_export (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  story_id uuid NOT NULL REFERENCES story (id) ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  format text NOT NULL CHECK (format IN ('zip', 'pdf')),
  language text NOT NULL CHECK (language IN ('en', 'es')),
  book_options jsonb NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'ready', 'failed')),
  progress_percent integer NOT NULL DEFAULT 0 CHECK (progress_percent BETWEEN 0 AND 100),
  -- Names the stored object. Each attempt sets its own before it reads the story.
  file_id uuid,
  bytes bigint,
  missing_file_count integer NOT NULL DEFAULT 0,
  unprintable_words text[] NOT NULL DEFAULT '{}',
  failure_reason text
    CHECK (failure_reason IN ('content_purged', 'storage_full', 'too_large', 'internal_error')),
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON story_export (story_id);
CREATE INDEX ON story_export (user_id);
ALTER TABLE story_export ENABLE ROW LEVEL SECURITY;
CREATE POLICY requester_access ON story_export
USING (user_id = get_user_id() AND story_id IN (SELECT unnest(get_story_ids('viewer'))));
GRANT SELECT ON story_export TO storytelling_app;

CREATE FUNCTION enqueue_export_jobs() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF OLD.file_id IS NOT NULL THEN
    PERFORM enqueue_object_deletion(
      'delete_export_file', json_build_object('storyId', OLD.story_id, 'fileId', OLD.file_id)
    );
  END IF;
  IF NEW.status = 'pending' AND NEW.file_id IS NULL THEN
    PERFORM enqueue_job('export_' || NEW.format, json_build_object('exportId', NEW.id));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_export_jobs AFTER INSERT OR DELETE OR UPDATE OF file_id ON story_export
FOR EACH ROW EXECUTE FUNCTION enqueue_export_jobs();

-- Discards the files that may hold a purged row: a ready export fails, and a pending one restarts.
-- The margin covers a deletion that committed some time after its deleted_at.
CREATE FUNCTION invalidate_exports() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE story_export
  SET file_id = NULL, bytes = NULL, progress_percent = 0, unprintable_words = '{}',
    status = CASE status WHEN 'ready' THEN 'failed' ELSE status END,
    failure_reason = CASE status WHEN 'ready' THEN 'content_purged' END
  WHERE story_id = OLD.story_id AND file_id IS NOT NULL
    AND (OLD.deleted_at IS NULL OR OLD.deleted_at > created_at - interval '1 minute');
  RETURN NULL;
END $$;

DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY '{membership,album,place,memory,media_file,event,comment}'::text[] LOOP
    EXECUTE format(
      'CREATE TRIGGER invalidate_exports AFTER DELETE ON %I
       FOR EACH ROW EXECUTE FUNCTION invalidate_exports()',
      table_name
    );
  END LOOP;
END $$;

CREATE TABLE archive_import (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  bytes bigint NOT NULL CHECK (bytes > 0),
  status text NOT NULL DEFAULT 'uploading'
    CHECK (status IN ('uploading', 'pending', 'ready', 'failed')),
  progress_percent integer NOT NULL DEFAULT 0 CHECK (progress_percent BETWEEN 0 AND 100),
  -- Each attempt sets its own before it stores a file. The story exists once the status is ready.
  story_id uuid,
  missing_file_count integer NOT NULL DEFAULT 0,
  failure_reason text CHECK (failure_reason IN (
    'not_an_archive', 'damaged', 'too_large', 'newer_version', 'storage_full', 'internal_error'
  )),
  failure_detail text,
  failure_path text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON archive_import (user_id);
ALTER TABLE archive_import ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON archive_import USING (user_id = get_user_id());
GRANT SELECT ON archive_import TO storytelling_app;

CREATE FUNCTION delete_import_objects() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF OLD.story_id IS NOT NULL AND NEW.story_id IS DISTINCT FROM OLD.story_id THEN
    PERFORM enqueue_object_deletion('delete_story_objects', json_build_object('storyId', OLD.story_id));
  END IF;
  IF NEW.status IS DISTINCT FROM 'pending' THEN
    PERFORM enqueue_object_deletion('delete_uploaded_archive', json_build_object('importId', OLD.id));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_import_objects AFTER DELETE OR UPDATE OF status, story_id ON archive_import
FOR EACH ROW WHEN (OLD.status IN ('uploading', 'pending')) EXECUTE FUNCTION delete_import_objects();
