-- The automatic text of one page or recording, so that an unchanged file is never read twice.
CREATE TABLE media_text (
  story_id uuid NOT NULL,
  media_id uuid NOT NULL,
  rotation_degrees integer NOT NULL,
  text text NOT NULL,
  PRIMARY KEY (story_id, media_id, rotation_degrees),
  FOREIGN KEY (story_id, media_id) REFERENCES media_file (story_id, id) ON DELETE CASCADE
);
ALTER TABLE media_text ENABLE ROW LEVEL SECURITY;

CREATE FUNCTION enqueue_transcript() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  changed media_file := coalesce(NEW, OLD);
BEGIN
  IF TG_OP = 'DELETE' THEN
    UPDATE memory SET transcript = NULL, transcript_source = NULL
    WHERE story_id = OLD.story_id AND id = OLD.memory_id AND transcript_source = 'automatic';
  END IF;
  PERFORM enqueue_job(
    CASE type WHEN 'document' THEN 'transcribe_document' ELSE 'transcribe_recording' END,
    json_build_object('storyId', story_id, 'memoryId', id),
    job_key := concat_ws(':', 'transcript', story_id, id),
    priority := 10
  )
  FROM memory
  WHERE story_id = changed.story_id AND id = changed.memory_id AND deleted_at IS NULL
    AND type IN ('document', 'voice') AND transcript_source IS DISTINCT FROM 'person';
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_transcript
AFTER UPDATE OF status, page_index, rotation_degrees, deleted_at ON media_file
FOR EACH ROW WHEN (NEW.status = 'ready') EXECUTE FUNCTION enqueue_transcript();

-- Account deletion erases a page whose text is still part of another member's transcript.
CREATE TRIGGER reset_transcript AFTER DELETE ON media_file
FOR EACH ROW
WHEN (OLD.status = 'ready' AND (OLD.deleted_at IS NULL OR OLD.deleted_with_id IS NOT NULL))
EXECUTE FUNCTION enqueue_transcript();
