CREATE FUNCTION is_partial_date(calendar_date date, date_precision text) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN CASE
  WHEN calendar_date IS NULL THEN date_precision IS NULL
  WHEN date_precision IN ('day', 'month', 'year', 'decade') THEN
    calendar_date BETWEEN '1500-01-01' AND '9999-12-31'
    AND calendar_date = date_trunc(date_precision, calendar_date::timestamp)
  ELSE false
END;

CREATE TABLE story (
  LIKE synced_row INCLUDING DEFAULTS,
  owner_id uuid NOT NULL REFERENCES app_user,
  subject_name text NOT NULL CHECK (char_length(subject_name) BETWEEN 1 AND 80),
  subject_birth_date date,
  subject_birth_date_precision text,
  relation_label text CHECK (char_length(relation_label) <= 80),
  cover_media_id uuid,
  UNIQUE (id),
  CHECK (id = story_id),
  CHECK (is_partial_date(subject_birth_date, subject_birth_date_precision))
);
CALL register_synced_table('story', 'story');
CREATE INDEX ON story (owner_id);

CREATE TABLE membership (
  LIKE synced_row INCLUDING DEFAULTS,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'editor', 'contributor', 'viewer')),
  -- A copy of app_user.display_name, so that members never read that table's addresses.
  display_name text,
  joined_at timestamptz NOT NULL DEFAULT now(),
  removed_at timestamptz,
  UNIQUE (user_id, story_id),
  CHECK (role <> 'owner' OR removed_at IS NULL)
);
CALL register_synced_table('membership', 'membership');
CREATE UNIQUE INDEX membership_single_owner ON membership (story_id) WHERE role = 'owner';

-- The stories that a user's devices must erase. A row outlives its story.
CREATE TABLE story_removal (
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  story_id uuid NOT NULL,
  PRIMARY KEY (user_id, story_id)
);
CREATE INDEX ON story_removal (story_id);

CREATE TABLE album (
  LIKE synced_row INCLUDING DEFAULTS,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80)
);
CALL register_synced_table('album', 'album');

CREATE TABLE place (
  LIKE synced_row INCLUDING DEFAULTS,
  label text NOT NULL CHECK (char_length(label) BETWEEN 1 AND 200),
  address text CHECK (char_length(address) <= 500),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180)
);
CALL register_synced_table('place', 'place');

CREATE TABLE memory (
  LIKE synced_row INCLUDING DEFAULTS,
  type text NOT NULL CHECK (type IN ('photo', 'voice', 'written', 'quote', 'document', 'place')),
  title text CHECK (char_length(title) <= CASE type WHEN 'photo' THEN 2000 ELSE 200 END),
  body text CHECK (char_length(body) <= CASE type WHEN 'quote' THEN 500 ELSE 20000 END),
  quote_speaker text CHECK (char_length(quote_speaker) <= 80),
  quote_context text CHECK (char_length(quote_context) <= 2000),
  doc_kind text CHECK (doc_kind IN ('certificate', 'letter', 'recipe', 'other')),
  album_id uuid,
  place_id uuid,
  date date,
  date_precision text,
  prompt_id text CHECK (char_length(prompt_id) <= 200),
  question text CHECK (char_length(question) <= 500),
  narrator_name text CHECK (char_length(narrator_name) <= 80),
  transcript text CHECK (char_length(transcript) <= 200000),
  transcript_source text CHECK (transcript_source IN ('person', 'automatic')),
  credit_name text CHECK (char_length(credit_name) <= 80),
  -- Sent through an answer link: the author only asked.
  is_link_answer boolean NOT NULL DEFAULT false,
  photo_memory_id uuid,
  CHECK (type <> 'quote' OR body IS NOT NULL),
  CHECK (is_partial_date(date, date_precision)),
  FOREIGN KEY (story_id, album_id) REFERENCES album (story_id, id) ON DELETE SET NULL (album_id),
  FOREIGN KEY (story_id, place_id) REFERENCES place (story_id, id) ON DELETE SET NULL (place_id)
);
CALL register_synced_table('memory', 'memory');
ALTER TABLE memory ADD FOREIGN KEY (story_id, photo_memory_id) REFERENCES memory (story_id, id)
  ON DELETE SET NULL (photo_memory_id);
CREATE INDEX ON memory (photo_memory_id, story_id) WHERE photo_memory_id IS NOT NULL;
CREATE INDEX ON memory (album_id, story_id) WHERE album_id IS NOT NULL;
CREATE INDEX ON memory (place_id, story_id, deleted_at) WHERE place_id IS NOT NULL;

CREATE TABLE media_file (
  LIKE synced_row INCLUDING DEFAULTS,
  memory_id uuid,
  mime text NOT NULL CHECK (mime ~ '^(image|audio)/[a-z0-9-]+$'),
  bytes bigint NOT NULL CHECK (bytes BETWEEN 1 AND 2097152000),
  sha256 text NOT NULL CHECK (char_length(sha256) = 64),
  source_sha256 text CHECK (char_length(source_sha256) = 64),
  width integer CHECK (width > 0),
  height integer CHECK (height > 0),
  duration_sec double precision CHECK (duration_sec >= 0),
  page_index integer NOT NULL DEFAULT 0 CHECK (page_index BETWEEN 0 AND 29),
  rotation_degrees integer NOT NULL DEFAULT 0 CHECK (rotation_degrees IN (0, 90, 180, 270)),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'uploaded', 'ready', 'rejected')),
  rejection_reason text
    CHECK (rejection_reason IN ('empty', 'corrupt', 'unsupported', 'too_large', 'too_long')),
  thumb_hash text,
  waveform_peaks smallint[],
  FOREIGN KEY (story_id, memory_id) REFERENCES memory (story_id, id) ON DELETE CASCADE
);
CALL register_synced_table('media_file', 'mediaFile');
CREATE INDEX ON media_file (memory_id, story_id) WHERE memory_id IS NOT NULL;

ALTER TABLE story ADD FOREIGN KEY (story_id, cover_media_id) REFERENCES media_file (story_id, id)
  ON DELETE SET NULL (cover_media_id) DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE event (
  LIKE synced_row INCLUDING DEFAULTS,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  category text NOT NULL CHECK (
    category IN ('birth', 'education', 'graduation', 'wedding', 'move', 'career', 'child', 'other')
  ),
  date date NOT NULL,
  date_precision text NOT NULL,
  place_id uuid,
  description text CHECK (char_length(description) <= 20000),
  import_key text CHECK (char_length(import_key) <= 200),
  credit_name text CHECK (char_length(credit_name) <= 80),
  CHECK (is_partial_date(date, date_precision)),
  FOREIGN KEY (story_id, place_id) REFERENCES place (story_id, id) ON DELETE SET NULL (place_id)
);
CALL register_synced_table('event', 'event');
CREATE INDEX ON event (place_id, story_id, deleted_at) WHERE place_id IS NOT NULL;

CREATE TABLE event_memory (
  LIKE synced_row INCLUDING DEFAULTS,
  event_id uuid NOT NULL,
  memory_id uuid NOT NULL,
  FOREIGN KEY (story_id, event_id) REFERENCES event (story_id, id) ON DELETE CASCADE,
  FOREIGN KEY (story_id, memory_id) REFERENCES memory (story_id, id) ON DELETE CASCADE
);
CALL register_synced_table('event_memory', 'eventMemory');
CREATE INDEX ON event_memory (event_id, story_id) WHERE event_id IS NOT NULL;
CREATE INDEX ON event_memory (memory_id, story_id) WHERE memory_id IS NOT NULL;

CREATE TABLE prompt_answer (
  LIKE synced_row INCLUDING DEFAULTS,
  prompt_id text NOT NULL CHECK (char_length(prompt_id) BETWEEN 1 AND 200),
  answered_at timestamptz NOT NULL DEFAULT now()
);
CALL register_synced_table('prompt_answer', 'promptAnswer');

CREATE TABLE comment (
  LIKE synced_row INCLUDING DEFAULTS,
  memory_id uuid NOT NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 5000),
  credit_name text CHECK (char_length(credit_name) <= 80),
  FOREIGN KEY (story_id, memory_id) REFERENCES memory (story_id, id) ON DELETE CASCADE
);
CALL register_synced_table('comment', 'comment');
CREATE INDEX ON comment (memory_id, story_id) WHERE memory_id IS NOT NULL;
