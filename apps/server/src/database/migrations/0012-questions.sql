CREATE TABLE answer_link (
  id uuid PRIMARY KEY,
  story_id uuid NOT NULL REFERENCES story (id) ON DELETE CASCADE,
  asker_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  question text NOT NULL CHECK (char_length(question) BETWEEN 1 AND 500),
  prompt_id text CHECK (char_length(prompt_id) <= 200),
  photo_memory_id uuid,
  narrator_name text NOT NULL CHECK (char_length(narrator_name) BETWEEN 1 AND 80),
  language text NOT NULL CHECK (language IN ('en', 'es')),
  answer_count integer NOT NULL DEFAULT 0,
  answer_bytes bigint NOT NULL DEFAULT 0,
  answer_file_ids uuid[] NOT NULL DEFAULT '{}',
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (story_id, photo_memory_id) REFERENCES memory (story_id, id)
    ON DELETE SET NULL (photo_memory_id)
);
CREATE INDEX ON answer_link (story_id, photo_memory_id);
CREATE INDEX ON answer_link (asker_id);
ALTER TABLE answer_link ENABLE ROW LEVEL SECURITY;
CREATE POLICY asker_or_owner ON answer_link
USING (asker_id = get_user_id() OR story_id IN (SELECT unnest(get_story_ids('owner'))))
WITH CHECK (asker_id = get_user_id() AND story_id IN (SELECT unnest(get_story_ids('contributor'))));
GRANT SELECT, INSERT ON answer_link TO storytelling_app;

-- Marks the current user's memory as an answer to their link and counts it, both only once.
-- Returns no row when the link has been revoked.
CREATE FUNCTION record_link_answer(link_id uuid, answer_id uuid, file_bytes bigint)
RETURNS SETOF answer_link
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH marked AS (
    UPDATE memory SET is_link_answer = true, photo_memory_id = link.photo_memory_id
    FROM answer_link AS link
    WHERE link.id = link_id AND link.asker_id = get_user_id()
      AND memory.story_id = link.story_id AND memory.id = answer_id
      AND memory.author_id = link.asker_id AND NOT memory.is_link_answer
    RETURNING memory.id
  )
  UPDATE answer_link
  SET answer_count = answer_count + (SELECT count(*) FROM marked),
    answer_bytes = answer_bytes + file_bytes * (SELECT count(*) FROM marked),
    answer_file_ids = answer_file_ids || ARRAY(
      SELECT file.id FROM marked
      JOIN media_file AS file ON file.story_id = answer_link.story_id AND file.memory_id = marked.id
    )
  WHERE id = link_id AND asker_id = get_user_id()
  RETURNING *;
$$;

-- A file that has not arrived when its link ends never will, and the answer page offers it as a
-- download. Its memory is deleted too, unless a member has edited it or commented on it.
CREATE FUNCTION delete_incomplete_answers() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  memory_ids uuid[];
BEGIN
  WITH deleted AS (
    DELETE FROM media_file
    WHERE story_id = OLD.story_id AND id = ANY (OLD.answer_file_ids) AND status = 'pending'
    RETURNING memory_id
  )
  SELECT array_agg(memory_id) INTO memory_ids FROM deleted;
  DELETE FROM memory
  WHERE story_id = OLD.story_id AND id = ANY (memory_ids) AND updated_at = created_at
    AND NOT EXISTS (SELECT FROM comment WHERE story_id = OLD.story_id AND memory_id = memory.id)
    AND NOT EXISTS (SELECT FROM media_file WHERE story_id = OLD.story_id AND memory_id = memory.id);
  RETURN NULL;
END $$;

-- Whoever deletes a link locks its story first.
CREATE TRIGGER delete_incomplete_answers AFTER DELETE ON answer_link
FOR EACH ROW WHEN (OLD.answer_file_ids <> '{}') EXECUTE FUNCTION delete_incomplete_answers();

CREATE TABLE question_schedule (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  story_id uuid NOT NULL REFERENCES story (id) ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  -- The only member who is shown recipient_email.
  created_by uuid REFERENCES app_user ON DELETE SET NULL,
  recipient_name text NOT NULL CHECK (char_length(recipient_name) BETWEEN 1 AND 80),
  recipient_email text NOT NULL CHECK (char_length(recipient_email) <= 254),
  is_for_relative boolean NOT NULL,
  weekday integer NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  time_zone text NOT NULL CHECK (char_length(time_zone) <= 200),
  language text NOT NULL CHECK (language IN ('en', 'es')),
  status text NOT NULL DEFAULT 'active'
    CHECK (status IN ('active', 'paused', 'unanswered', 'accessEnded', 'senderLeft', 'finished')),
  ordered_prompt_ids text[] NOT NULL DEFAULT '{}',
  -- Sent or skipped.
  used_prompt_ids text[] NOT NULL DEFAULT '{}',
  -- The last four that were sent since the schedule was started or resumed.
  recent_prompt_ids text[] NOT NULL DEFAULT '{}',
  last_sent_at timestamptz,
  next_send_at timestamptz NOT NULL,
  UNIQUE (story_id, recipient_email)
);
CREATE INDEX ON question_schedule (sender_id);
CREATE INDEX ON question_schedule (created_by);
CREATE INDEX ON question_schedule (next_send_at) WHERE status = 'active';
ALTER TABLE question_schedule ENABLE ROW LEVEL SECURITY;
CREATE POLICY editor_access ON question_schedule
USING (story_id IN (SELECT unnest(get_story_ids('editor'))));
GRANT SELECT, INSERT, UPDATE ON question_schedule TO storytelling_app;

-- The links are deleted, so that a later promotion does not make them valid again.
CREATE FUNCTION stop_member_questions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE question_schedule SET status = 'senderLeft'
  WHERE story_id = NEW.story_id AND sender_id = NEW.user_id AND status = 'active';
  IF NEW.role = 'viewer' OR NEW.removed_at IS NOT NULL THEN
    DELETE FROM answer_link WHERE story_id = NEW.story_id AND asker_id = NEW.user_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER stop_member_questions AFTER UPDATE OF role, removed_at ON membership
FOR EACH ROW WHEN (NEW.role NOT IN ('owner', 'editor') OR NEW.removed_at IS NOT NULL)
EXECUTE FUNCTION stop_member_questions();

-- Addresses that receive no questions from a story.
CREATE TABLE question_opt_out (
  story_id uuid NOT NULL REFERENCES story (id) ON DELETE CASCADE,
  email_hash text NOT NULL,
  PRIMARY KEY (story_id, email_hash)
);
ALTER TABLE question_opt_out ENABLE ROW LEVEL SECURITY;
CREATE POLICY editor_access ON question_opt_out
USING (story_id IN (SELECT unnest(get_story_ids('editor'))));
GRANT SELECT ON question_opt_out TO storytelling_app;

-- An e-mail that the SMTP server has not accepted yet. It is rendered when it is sent, so the row
-- holds no token and no text, and it is cancelled with whatever it refers to.
CREATE TABLE pending_mail (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The recipient, or with recipient_email the user on whose behalf it is sent.
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  recipient_email text,
  link_id uuid REFERENCES answer_link ON DELETE CASCADE,
  schedule_id uuid REFERENCES question_schedule ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON pending_mail (user_id);
CREATE INDEX ON pending_mail (link_id);
CREATE INDEX ON pending_mail (schedule_id);
ALTER TABLE pending_mail ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON pending_mail USING (user_id = get_user_id());
GRANT INSERT ON pending_mail TO storytelling_app;

-- The weeks whose digests have been enqueued.
CREATE TABLE digest_period (ends_at timestamptz PRIMARY KEY);
