CREATE TABLE invite (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  story_id uuid NOT NULL REFERENCES story (id) ON DELETE CASCADE,
  code text NOT NULL UNIQUE CHECK (char_length(code) = 8),
  role text NOT NULL CHECK (role IN ('editor', 'contributor', 'viewer')),
  -- The creator knows the code, and could rejoin with it from a new account.
  created_by uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  -- A pending invite is expired from expires_at on.
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'revoked')),
  accepted_by uuid REFERENCES app_user ON DELETE SET NULL
);
CREATE INDEX ON invite (story_id);
CREATE INDEX ON invite (created_by);
CREATE INDEX ON invite (accepted_by);
ALTER TABLE invite ENABLE ROW LEVEL SECURITY;
CREATE POLICY owner_access ON invite USING (story_id IN (SELECT unnest(get_story_ids('owner'))));
GRANT SELECT, INSERT, UPDATE (status) ON invite TO storytelling_app;

-- Locks the story, then raises 42501 unless the current user has at least minimum_role in it.
CREATE FUNCTION lock_story_as(target_story_id uuid, minimum_role text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM story_counter WHERE story_id = target_story_id FOR NO KEY UPDATE;
  IF target_story_id <> ALL (get_story_ids(minimum_role)) THEN
    RAISE insufficient_privilege USING MESSAGE = format('role %s is required', minimum_role);
  END IF;
END $$;

-- Returns no row for an invalid code. An existing member keeps their role and leaves the code
-- unused, and a repeated call by the user who accepted it succeeds again.
CREATE FUNCTION accept_invite(invite_code text, accepted_at timestamptz) RETURNS SETOF membership
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  target invite;
  is_open boolean;
BEGIN
  PERFORM FROM story_counter
  WHERE story_id = (SELECT story_id FROM invite WHERE code = invite_code) FOR NO KEY UPDATE;
  SELECT * INTO target FROM invite WHERE code = invite_code FOR UPDATE;
  is_open := target.status = 'pending' AND target.expires_at > accepted_at;

  RETURN QUERY
    SELECT * FROM membership
    WHERE story_id = target.story_id AND user_id = get_user_id() AND removed_at IS NULL
      AND (is_open OR target.accepted_by = user_id);
  IF FOUND OR is_open IS NOT TRUE THEN
    RETURN;
  END IF;

  UPDATE invite SET status = 'accepted', accepted_by = get_user_id() WHERE id = target.id;
  RETURN QUERY
    INSERT INTO membership (story_id, user_id, role, display_name, joined_at, created_at, updated_at)
    SELECT target.story_id, id, target.role, display_name, accepted_at, accepted_at, accepted_at
    FROM app_user WHERE id = get_user_id() FOR SHARE
    ON CONFLICT (user_id, story_id) DO UPDATE
    SET role = excluded.role, display_name = excluded.display_name, joined_at = accepted_at,
      updated_at = accepted_at, removed_at = NULL
    RETURNING *;
END $$;

-- The next three functions return false when target_user_id is not an eligible member.
CREATE FUNCTION set_member_role(target_story_id uuid, target_user_id uuid, new_role text) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM lock_story_as(target_story_id, 'owner');
  IF target_user_id = get_user_id() THEN
    RAISE insufficient_privilege USING MESSAGE = 'the role of the owner changes by transfer only';
  END IF;
  UPDATE membership SET role = new_role
  WHERE story_id = target_story_id AND user_id = target_user_id AND removed_at IS NULL;
  RETURN FOUND;
END $$;

CREATE FUNCTION remove_member(target_story_id uuid, target_user_id uuid, removal_time timestamptz)
RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM lock_story_as(
    target_story_id, CASE target_user_id WHEN get_user_id() THEN 'viewer' ELSE 'owner' END
  );
  IF target_user_id = (SELECT owner_id FROM story WHERE id = target_story_id) THEN
    RAISE insufficient_privilege USING MESSAGE = 'the owner cannot leave the story';
  END IF;
  -- A former owner knows the codes that they created, and could rejoin with one.
  UPDATE invite SET status = 'revoked'
  WHERE story_id = target_story_id AND created_by = target_user_id AND status = 'pending';
  UPDATE membership SET removed_at = removal_time
  WHERE story_id = target_story_id AND user_id = target_user_id AND removed_at IS NULL;
  RETURN FOUND;
END $$;

-- Checks no caller, and runs with the caller's privileges: the operator's command uses it too.
CREATE FUNCTION set_story_owner(target_story_id uuid, target_user_id uuid) RETURNS void
LANGUAGE sql AS $$
  UPDATE membership SET role = 'editor' WHERE story_id = target_story_id AND role = 'owner';
  UPDATE membership SET role = 'owner' WHERE story_id = target_story_id AND user_id = target_user_id;
  UPDATE story SET owner_id = target_user_id WHERE id = target_story_id;
$$;

CREATE FUNCTION transfer_ownership(target_story_id uuid, target_user_id uuid) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM lock_story_as(target_story_id, 'owner');
  PERFORM set_story_owner(story_id, user_id) FROM membership
  WHERE story_id = target_story_id AND user_id = target_user_id
    AND role = 'editor' AND removed_at IS NULL;
  RETURN FOUND;
END $$;

CREATE FUNCTION delete_story(target_story_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT lock_story_as(target_story_id, 'owner');
  DELETE FROM story WHERE id = target_story_id;
$$;
