-- Membership is in USING and the role rule in WITH CHECK, so a member's forbidden update raises
-- 42501 instead of matching no row. The role has no DELETE grant, and cannot update id, story_id
-- or author_id.
CREATE PROCEDURE allow_writes(table_name text, editable_columns text, role_rule text)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($sql$
    GRANT INSERT, UPDATE (%2$s) ON %1$I TO storytelling_app;
    CREATE POLICY role_insert ON %1$I FOR INSERT
    WITH CHECK (author_id = get_user_id() AND (%3$s));
    CREATE POLICY role_update ON %1$I FOR UPDATE
    USING (story_id IN (SELECT unnest(get_story_ids('viewer'))))
    WITH CHECK (%3$s);
  $sql$,
    table_name,
    concat_ws(', ', 'updated_at, field_versions, deleted_at, deleted_with_id, is_purge_requested', editable_columns),
    role_rule
  );
END $$;

-- Editors write every row, and contributors the rows that satisfy ownership_rule.
CREATE PROCEDURE allow_author_writes(
  table_name text,
  editable_columns text,
  ownership_rule text DEFAULT 'author_id = get_user_id()'
)
LANGUAGE plpgsql AS $$
BEGIN
  CALL allow_writes(table_name, editable_columns, format($sql$
    story_id IN (SELECT unnest(get_story_ids('editor')))
    OR story_id IN (SELECT unnest(get_story_ids('contributor'))) AND (%s)
  $sql$, ownership_rule));
END $$;

CREATE FUNCTION is_memory_author(target_story_id uuid, target_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT author_id FROM memory WHERE story_id = target_story_id AND id = target_id)
    = get_user_id();
END $$;

CREATE FUNCTION is_event_author(target_story_id uuid, target_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT author_id FROM event WHERE story_id = target_story_id AND id = target_id)
    = get_user_id();
END $$;

CALL allow_writes('album', 'name', $$story_id IN (SELECT unnest(get_story_ids('editor')))$$);
CALL allow_author_writes('place', 'label, address, lat, lng');
CALL allow_author_writes(
  'memory',
  'title, body, quote_speaker, quote_context, doc_kind, album_id, place_id, date, date_precision,
   prompt_id, question, narrator_name, transcript, transcript_source'
);
CALL allow_author_writes('event', 'title, category, date, date_precision, place_id, description');
CALL allow_author_writes('prompt_answer', NULL);
CALL allow_author_writes('comment', 'body');
CALL allow_author_writes(
  'event_memory', NULL, 'is_event_author(story_id, event_id) OR is_memory_author(story_id, memory_id)'
);
CALL allow_author_writes(
  'media_file', 'page_index, rotation_degrees', 'is_memory_author(story_id, memory_id)'
);
CREATE POLICY owner_writes_cover ON media_file AS RESTRICTIVE
USING (true)
WITH CHECK (memory_id IS NOT NULL OR story_id IN (SELECT unnest(get_story_ids('owner'))));
CREATE POLICY starts_pending ON media_file AS RESTRICTIVE FOR INSERT WITH CHECK (status = 'pending');

GRANT INSERT, UPDATE (
  updated_at, field_versions, subject_name, subject_birth_date, subject_birth_date_precision,
  relation_label, cover_media_id
) ON story TO storytelling_app;
CREATE POLICY role_insert ON story FOR INSERT
WITH CHECK (author_id = get_user_id() AND owner_id = get_user_id());
CREATE POLICY role_update ON story FOR UPDATE
USING (story_id IN (SELECT unnest(get_story_ids('viewer'))))
WITH CHECK (story_id IN (SELECT unnest(get_story_ids('owner'))));

ALTER TABLE story_counter ENABLE ROW LEVEL SECURITY;
ALTER TABLE tombstone ENABLE ROW LEVEL SECURITY;
ALTER TABLE revision ENABLE ROW LEVEL SECURITY;
ALTER TABLE story_removal ENABLE ROW LEVEL SECURITY;
ALTER TABLE processed_mutation ENABLE ROW LEVEL SECURITY;
ALTER TABLE synced_row ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON story_counter, tombstone, revision, story_removal TO storytelling_app;
GRANT INSERT ON revision TO storytelling_app;
CREATE POLICY member_select ON story_counter FOR SELECT
USING (story_id IN (SELECT unnest(get_story_ids('viewer'))));
CREATE POLICY member_select ON tombstone FOR SELECT
USING (story_id IN (SELECT unnest(get_story_ids('viewer'))));
CREATE POLICY contributor_access ON revision
USING (story_id IN (SELECT unnest(get_story_ids('contributor'))));
CREATE POLICY own_rows ON story_removal USING (user_id = get_user_id());
