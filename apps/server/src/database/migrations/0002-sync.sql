-- The columns of every synced table. It holds no rows: tables copy it with LIKE.
CREATE TABLE synced_row (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  story_id uuid NOT NULL,
  author_id uuid,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  field_versions jsonb NOT NULL DEFAULT '{}',
  -- Set by assign_sequence on every write.
  sequence bigint NOT NULL DEFAULT 0,
  deleted_at timestamptz,
  -- The id of the row whose deletion cascaded to this one. Null for a direct deletion.
  deleted_with_id uuid,
  -- Setting this purges the row. Unlike a DELETE, the UPDATE is subject to WITH CHECK.
  is_purge_requested boolean NOT NULL DEFAULT false
);

-- Every transaction that writes to a story holds the lock of this row until it commits, so
-- sequences become visible in order.
CREATE TABLE story_counter (
  story_id uuid PRIMARY KEY,
  head_sequence bigint NOT NULL DEFAULT 0,
  transaction_count bigint NOT NULL DEFAULT 0,
  stored_bytes bigint NOT NULL DEFAULT 0,
  -- An estimate that mutations add to. It is measured again when it reaches its limit.
  text_bytes bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 50);

-- What remains of a purged row, for devices that have been offline since before its deletion.
CREATE TABLE tombstone (
  story_id uuid NOT NULL REFERENCES story_counter ON DELETE CASCADE,
  entity text NOT NULL,
  id uuid NOT NULL,
  sequence bigint NOT NULL,
  PRIMARY KEY (story_id, id, entity)
);
CREATE INDEX ON tombstone (story_id, sequence) WHERE sequence IS NOT NULL;

CREATE TABLE revision (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  story_id uuid NOT NULL REFERENCES story_counter ON DELETE CASCADE,
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  field text NOT NULL,
  text text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON revision (story_id, entity_id);

CREATE TABLE processed_mutation (
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  mutation_id uuid NOT NULL,
  story_id uuid NOT NULL REFERENCES story_counter ON DELETE CASCADE,
  sequence bigint NOT NULL,
  PRIMARY KEY (story_id, mutation_id, user_id)
);
CREATE INDEX ON processed_mutation (user_id);

CREATE FUNCTION publish_event(event jsonb) RETURNS void
LANGUAGE sql
RETURN pg_notify('realtime_events', event::text);

-- The stories that this transaction has written to: {storyId: {sequence, entityTypes}}. Counting
-- in a setting updates story_counter twice per transaction instead of once per row, which would
-- make bulk writes quadratic.
CREATE FUNCTION get_story_writes() RETURNS jsonb
LANGUAGE sql
RETURN coalesce(nullif(current_setting('app.story_writes', true), ''), '{}')::jsonb;

-- Returns null when the story is being deleted.
CREATE FUNCTION take_sequence(target_story_id uuid, entity text) RETURNS bigint
LANGUAGE plpgsql AS $$
DECLARE
  story_writes jsonb := get_story_writes();
  story_write jsonb := story_writes -> target_story_id::text;
  next_sequence bigint := (story_write -> 'sequence')::bigint + 1;
BEGIN
  IF story_write IS NULL THEN
    UPDATE story_counter SET transaction_count = transaction_count + 1
    WHERE story_id = target_story_id
    RETURNING head_sequence + 1 INTO next_sequence;
    IF NOT FOUND THEN
      RETURN NULL;
    END IF;
  END IF;
  story_write := jsonb_build_object(
    'sequence', next_sequence,
    'entityTypes', (coalesce(story_write -> 'entityTypes', '[]') - entity) || to_jsonb(entity)
  );
  story_writes := story_writes || jsonb_build_object(target_story_id, story_write);
  PERFORM set_config('app.story_writes', story_writes::text, true);
  RETURN next_sequence;
END $$;

-- A transaction that notifies commits under a lock of the whole cluster, so no two such commits
-- share a flush. One that sets app.deferred_event to 'requested' keeps its event in that setting
-- instead, and sends publish_deferred_event in the same message as its COMMIT.
CREATE FUNCTION publish_story_write() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  story_writes jsonb := get_story_writes();
  event jsonb := story_writes -> NEW.story_id::text
    || jsonb_build_object('type', 'change', 'storyId', NEW.story_id);
BEGIN
  UPDATE story_counter SET head_sequence = (event -> 'sequence')::bigint
  WHERE story_id = NEW.story_id;
  PERFORM set_config('app.story_writes', (story_writes - NEW.story_id::text)::text, true);
  IF current_setting('app.deferred_event', true) = 'requested' THEN
    PERFORM set_config('app.deferred_event', event::text, false);
  ELSE
    PERFORM publish_event(event);
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION publish_deferred_event() RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  event text := current_setting('app.deferred_event', true);
BEGIN
  IF event <> '' THEN
    PERFORM publish_event(event::jsonb), set_config('app.deferred_event', '', false);
  END IF;
END $$;

CREATE CONSTRAINT TRIGGER publish_story_write
AFTER UPDATE OF transaction_count ON story_counter DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION publish_story_write();

CREATE FUNCTION assign_sequence() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  NEW.sequence := coalesce(take_sequence(NEW.story_id, TG_ARGV[0]), NEW.sequence);
  RETURN NEW;
END $$;

CREATE FUNCTION purge_row() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  EXECUTE format('DELETE FROM %I WHERE story_id = $1 AND id = $2', TG_TABLE_NAME)
  USING NEW.story_id, NEW.id;
  RETURN NULL;
END $$;

CREATE FUNCTION record_tombstone() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF EXISTS (SELECT FROM story WHERE story_id = OLD.story_id) THEN
    INSERT INTO tombstone (story_id, entity, id, sequence)
    VALUES (OLD.story_id, TG_ARGV[0], OLD.id, take_sequence(OLD.story_id, TG_ARGV[0]));
    DELETE FROM revision
    WHERE story_id = OLD.story_id AND entity_id = OLD.id AND entity = TG_ARGV[0];
  END IF;
  RETURN NULL;
END $$;

-- The stories in which the current user has minimum_role or a higher one.
CREATE FUNCTION get_story_ids(minimum_role text) RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  roles constant text[] := '{viewer,contributor,editor,owner}';
BEGIN
  RETURN ARRAY(
    SELECT story_id FROM membership
    WHERE user_id = get_user_id()
      AND removed_at IS NULL
      AND array_position(roles, role) >= array_position(roles, minimum_role)
  );
END $$;

-- Adds the keys, triggers and read policy that every synced table has.
--
-- For a story of a few rows, any index on story_id looks as good to the planner as the right one,
-- and that plan then serves large stories too. So n_distinct has it assume 1,000 rows per story, and
-- secondary indexes with story_id are partial: only a query that names the other column can use one.
CREATE PROCEDURE register_synced_table(table_name text, entity text)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($sql$
    ALTER TABLE %1$I
      ADD PRIMARY KEY (story_id, id),
      ADD FOREIGN KEY (story_id) REFERENCES story_counter ON DELETE CASCADE,
      ADD FOREIGN KEY (author_id) REFERENCES app_user ON DELETE SET NULL,
      ALTER story_id SET (n_distinct = -0.001),
      ENABLE ROW LEVEL SECURITY;
    CREATE INDEX ON %1$I (story_id, sequence) WHERE sequence IS NOT NULL;
    CREATE INDEX ON %1$I (author_id);
    CREATE INDEX ON %1$I (story_id, deleted_at) WHERE deleted_at IS NOT NULL;

    CREATE TRIGGER assign_sequence BEFORE INSERT OR UPDATE ON %1$I
    FOR EACH ROW EXECUTE FUNCTION assign_sequence(%2$L);
    CREATE TRIGGER purge_row AFTER UPDATE OF is_purge_requested ON %1$I
    FOR EACH ROW WHEN (NEW.is_purge_requested AND NEW.deleted_at IS NOT NULL)
    EXECUTE FUNCTION purge_row();
    CREATE TRIGGER record_tombstone AFTER DELETE ON %1$I
    FOR EACH ROW EXECUTE FUNCTION record_tombstone(%2$L);

    GRANT SELECT ON %1$I TO storytelling_app;
    CREATE POLICY member_select ON %1$I FOR SELECT
    USING (story_id IN (SELECT unnest(get_story_ids('viewer'))));
  $sql$, table_name, entity);
END $$;

-- Locks the story for a batch of mutations, and returns what the batch needs to know first.
CREATE FUNCTION lock_story_for_mutations(target_story_id uuid, mutation_ids uuid[]) RETURNS json
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  counter story_counter;
BEGIN
  SELECT * INTO counter FROM story_counter WHERE story_id = target_story_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    -- A story that does not exist yet has no row to lock.
    PERFORM pg_advisory_xact_lock(hashtextextended(target_story_id::text, 0));
    SELECT * INTO counter FROM story_counter WHERE story_id = target_story_id FOR NO KEY UPDATE;
  END IF;
  RETURN json_build_object(
    'epoch', (SELECT epoch FROM database_epoch),
    'storedBytes', coalesce(counter.stored_bytes, 0),
    'textBytes', coalesce(counter.text_bytes, 0),
    'isStoryIdAvailable', counter.story_id IS NULL AND NOT EXISTS (
      SELECT FROM story_removal WHERE story_id = target_story_id
    ),
    'role', (
      SELECT role FROM membership
      WHERE story_id = target_story_id AND user_id = get_user_id() AND removed_at IS NULL
    ),
    'processedSequences', (
      SELECT coalesce(json_object_agg(mutation_id, sequence), '{}')
      -- The subquery hides the array's length, for which every call would be planned anew.
      FROM unnest((SELECT mutation_ids)) AS requested_id,
        LATERAL (
          SELECT mutation_id, sequence FROM processed_mutation
          WHERE story_id = target_story_id AND mutation_id = requested_id
            -- Unlike =, this cannot use the index of all the user's mutations.
            AND user_id IS NOT DISTINCT FROM get_user_id()
          LIMIT 1
        ) AS processed
    )
  );
END $$;

-- Returns the sequence that the story's head will have when this transaction commits.
CREATE FUNCTION record_processed_mutations(target_story_id uuid, mutation_ids uuid[], new_text_bytes bigint)
RETURNS bigint
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  last_sequence bigint := (get_story_writes() -> target_story_id::text -> 'sequence')::bigint;
BEGIN
  UPDATE story_counter SET text_bytes = new_text_bytes WHERE story_id = target_story_id
  RETURNING coalesce(last_sequence, head_sequence) INTO last_sequence;
  INSERT INTO processed_mutation (user_id, mutation_id, story_id, sequence)
  SELECT get_user_id(), unnest(mutation_ids), target_story_id, last_sequence;
  RETURN last_sequence;
END $$;
