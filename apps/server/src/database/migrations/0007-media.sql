-- The second run removes an object whose writer raced the deletion and crashed before its own check.
CREATE FUNCTION enqueue_object_deletion(job_name text, payload json) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM enqueue_job(job_name, payload), enqueue_job(job_name, payload, delay_ms := 3600000);
END $$;

CREATE FUNCTION delete_stored_objects() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_TABLE_NAME = 'story' THEN
    PERFORM enqueue_object_deletion('delete_story_objects', json_build_object('storyId', OLD.id));
  -- The story's job covers the files that are deleted with it.
  ELSIF EXISTS (SELECT FROM story WHERE id = OLD.story_id) THEN
    PERFORM enqueue_object_deletion('delete_media_objects', json_build_object(
      'storyId', OLD.story_id, 'memoryId', OLD.memory_id, 'mediaId', OLD.id
    ));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_stored_objects AFTER DELETE ON story
FOR EACH ROW EXECUTE FUNCTION delete_stored_objects();
CREATE TRIGGER delete_stored_objects AFTER DELETE ON media_file
FOR EACH ROW EXECUTE FUNCTION delete_stored_objects();
