CREATE FUNCTION manage_story_lifecycle() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'DELETE' THEN
    -- Every other row of the story cascades from its counter.
    DELETE FROM story_counter WHERE story_id = OLD.id;
  ELSIF TG_WHEN = 'BEFORE' THEN
    INSERT INTO story_counter (story_id) VALUES (NEW.id);
  ELSE
    INSERT INTO membership (story_id, user_id, role, display_name, joined_at, created_at, updated_at)
    SELECT NEW.id, id, 'owner', display_name, NEW.created_at, NEW.created_at, NEW.created_at
    FROM app_user WHERE id = NEW.owner_id FOR SHARE;
  END IF;
  RETURN NEW;
END $$;

-- Triggers fire in name order, and assign_sequence needs the counter.
CREATE TRIGGER add_counter BEFORE INSERT ON story
FOR EACH ROW EXECUTE FUNCTION manage_story_lifecycle();
CREATE TRIGGER manage_lifecycle AFTER INSERT OR DELETE ON story
FOR EACH ROW EXECUTE FUNCTION manage_story_lifecycle();

CREATE FUNCTION publish_membership() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  changed membership := coalesce(NEW, OLD);
  is_member boolean := TG_OP <> 'DELETE' AND changed.removed_at IS NULL;
BEGIN
  IF is_member THEN
    DELETE FROM story_removal WHERE user_id = changed.user_id AND story_id = changed.story_id;
  ELSE
    INSERT INTO story_removal (user_id, story_id)
    SELECT id, changed.story_id FROM app_user WHERE id = changed.user_id
    ON CONFLICT DO NOTHING;
  END IF;
  PERFORM publish_event(jsonb_build_object(
    'type', 'membership', 'userId', changed.user_id, 'storyId', changed.story_id,
    'isMember', is_member
  ));
  RETURN NULL;
END $$;

CREATE TRIGGER publish_membership AFTER INSERT OR DELETE OR UPDATE OF removed_at ON membership
FOR EACH ROW EXECUTE FUNCTION publish_membership();

-- Every transaction locks stories first, in id order, and a user's row after them.
CREATE FUNCTION lock_user_stories(target_user_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM story_counter
  WHERE story_id IN (SELECT story_id FROM membership WHERE user_id = target_user_id)
  ORDER BY story_id FOR NO KEY UPDATE;
END $$;

-- A new membership reads the name FOR SHARE, so it has either the new name or is visible here.
CREATE FUNCTION publish_account() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.display_name IS DISTINCT FROM OLD.display_name THEN
    PERFORM lock_user_stories(NEW.id);
    UPDATE membership SET display_name = NEW.display_name
    WHERE user_id = NEW.id AND removed_at IS NULL;
  END IF;
  PERFORM publish_event(jsonb_build_object('type', 'account', 'userId', NEW.id));
  RETURN NULL;
END $$;

CREATE TRIGGER publish_account AFTER UPDATE ON app_user
FOR EACH ROW WHEN (NEW IS DISTINCT FROM OLD) EXECUTE FUNCTION publish_account();

CREATE FUNCTION publish_session_revocation() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_event(jsonb_build_object(
    'type', 'revocation', 'userId', OLD.user_id, 'sessionId', OLD.id
  ));
  RETURN NULL;
END $$;

CREATE TRIGGER publish_session_revocation AFTER DELETE ON session
FOR EACH ROW EXECUTE FUNCTION publish_session_revocation();

-- A deletion marks the live children, whoever wrote them, and a restore unmarks exactly those.
-- Arguments: the child table and its column that refers to the parent.
CREATE FUNCTION cascade_deletion() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  EXECUTE format(
    CASE WHEN NEW.deleted_at IS NULL THEN
      'UPDATE %I SET deleted_at = NULL, deleted_with_id = NULL
       WHERE story_id = $1 AND %I = $2 AND deleted_with_id = $2'
    ELSE
      'UPDATE %I SET deleted_at = $3, deleted_with_id = $2
       WHERE story_id = $1 AND %I = $2 AND deleted_at IS NULL'
    END,
    TG_ARGV[0], TG_ARGV[1]
  ) USING NEW.story_id, NEW.id, NEW.deleted_at;
  RETURN NULL;
END $$;

CREATE TRIGGER cascade_to_media_files AFTER UPDATE OF deleted_at ON memory
FOR EACH ROW EXECUTE FUNCTION cascade_deletion('media_file', 'memory_id');
CREATE TRIGGER cascade_to_comments AFTER UPDATE OF deleted_at ON memory
FOR EACH ROW EXECUTE FUNCTION cascade_deletion('comment', 'memory_id');
CREATE TRIGGER cascade_to_links AFTER UPDATE OF deleted_at ON memory
FOR EACH ROW EXECUTE FUNCTION cascade_deletion('event_memory', 'memory_id');
CREATE TRIGGER cascade_to_links AFTER UPDATE OF deleted_at ON event
FOR EACH ROW EXECUTE FUNCTION cascade_deletion('event_memory', 'event_id');

-- A link has two parents. While the other one is deleted, the link waits for that one's restore.
CREATE FUNCTION defer_link_restore() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  SELECT id, deleted_at INTO NEW.deleted_with_id, NEW.deleted_at
  FROM (
    SELECT id, deleted_at FROM event WHERE story_id = NEW.story_id AND id = NEW.event_id
    UNION ALL
    SELECT id, deleted_at FROM memory WHERE story_id = NEW.story_id AND id = NEW.memory_id
    -- Keeps the condition below from selecting the index of all deleted rows.
    OFFSET 0
  ) AS parent
  WHERE deleted_at IS NOT NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER defer_restore BEFORE UPDATE OF deleted_at ON event_memory
FOR EACH ROW WHEN (NEW.deleted_at IS NULL) EXECUTE FUNCTION defer_link_restore();

-- A place is deleted, restored and purged with the last memory or event that refers to it.
CREATE FUNCTION reconcile_places() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  target_story_id uuid := coalesce(NEW.story_id, OLD.story_id);
  place_ids uuid[] := ARRAY[OLD.place_id, nullif(NEW.place_id, OLD.place_id)];
  target_place_id uuid;
  has_live_referrer boolean;
BEGIN
  FOREACH target_place_id IN ARRAY array_remove(place_ids, NULL) LOOP
    -- Null when no row refers to the place. IS NOT DISTINCT FROM rules out the primary key, which
    -- a plan made without statistics could use to scan the story. A live referrer sorts first.
    SELECT bool_or(deleted_at IS NULL) INTO has_live_referrer
    FROM (
      (
        SELECT deleted_at FROM memory
      WHERE place_id = target_place_id AND story_id IS NOT DISTINCT FROM target_story_id
        ORDER BY deleted_at DESC LIMIT 1
      )
      UNION ALL
      (
        SELECT deleted_at FROM event
      WHERE place_id = target_place_id AND story_id IS NOT DISTINCT FROM target_story_id
        ORDER BY deleted_at DESC LIMIT 1
      )
    ) AS referrer;
    IF has_live_referrer THEN
      UPDATE place SET deleted_at = NULL, deleted_with_id = NULL
      WHERE story_id = target_story_id AND id = target_place_id AND deleted_with_id IS NOT NULL;
    ELSIF has_live_referrer IS NULL AND TG_OP = 'DELETE' THEN
      DELETE FROM place WHERE story_id = target_story_id AND id = target_place_id;
    ELSE
      UPDATE place
      SET deleted_at = coalesce(NEW.deleted_at, NEW.updated_at, now()), deleted_with_id = OLD.id
      WHERE story_id = target_story_id AND id = target_place_id AND deleted_at IS NULL;
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER reconcile_places AFTER INSERT OR DELETE OR UPDATE OF place_id, deleted_at ON memory
FOR EACH ROW EXECUTE FUNCTION reconcile_places();
CREATE TRIGGER reconcile_places AFTER INSERT OR DELETE OR UPDATE OF place_id, deleted_at ON event
FOR EACH ROW EXECUTE FUNCTION reconcile_places();

CREATE FUNCTION count_stored_bytes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE story_counter
  SET stored_bytes = stored_bytes + CASE TG_OP WHEN 'INSERT' THEN total.bytes ELSE -total.bytes END
  FROM (SELECT story_id, sum(bytes) AS bytes FROM changed_file GROUP BY story_id) AS total
  WHERE story_counter.story_id = total.story_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_added_bytes AFTER INSERT ON media_file
REFERENCING NEW TABLE AS changed_file FOR EACH STATEMENT EXECUTE FUNCTION count_stored_bytes();
CREATE TRIGGER count_removed_bytes AFTER DELETE ON media_file
REFERENCING OLD TABLE AS changed_file FOR EACH STATEMENT EXECUTE FUNCTION count_stored_bytes();
