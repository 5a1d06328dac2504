import type { MemoryType } from '@storytelling/domain';
import { defineStatement, type Connection } from '../../database';

export type AdditionKind = MemoryType | 'answer' | 'event' | 'comment';

/**
 * One row per subscribed member and item that someone else added to their story from $1 up to $2.
 * An answer through a link counts as its narrator's, so its asker is told too. An item with a
 * credit_name came from an archive, so nobody added it to this story.
 */
export const ADDITIONS_SQL = `
  SELECT reader.user_id, item.*
  FROM (
    SELECT story_id, created_at, deleted_at,
      CASE WHEN is_link_answer THEN 'answer' ELSE type END AS kind,
      CASE WHEN NOT is_link_answer THEN author_id END AS author_id,
      CASE WHEN is_link_answer THEN narrator_name END AS narrator_name
    FROM memory WHERE credit_name IS NULL
    UNION ALL
    SELECT story_id, created_at, deleted_at, 'event', author_id, NULL
    FROM event WHERE credit_name IS NULL
    UNION ALL
    SELECT story_id, created_at, deleted_at, 'comment', author_id, NULL
    FROM comment WHERE credit_name IS NULL
  ) AS item
  JOIN membership AS reader ON reader.story_id = item.story_id AND reader.removed_at IS NULL
  JOIN app_user ON app_user.id = reader.user_id AND is_digest_enabled
  WHERE item.created_at >= $1 AND item.created_at < $2 AND item.deleted_at IS NULL
    AND item.author_id IS DISTINCT FROM reader.user_id
`;

interface StoryAdditions {
  storyId: string;
  subjectName: string;
  contributors: { name: string | null; counts: [AdditionKind, number][] }[];
}

const selectAdditionsStatement = defineStatement<StoryAdditions>(`
  WITH by_kind AS (
    SELECT story_id, author_id, narrator_name, kind, count(*) AS item_count
    FROM (${ADDITIONS_SQL}) AS addition
    WHERE user_id = $3
    GROUP BY story_id, author_id, narrator_name, kind
  ), by_contributor AS (
    SELECT by_kind.story_id, coalesce(narrator_name, display_name) AS name,
      sum(item_count) AS total_count,
      json_agg(json_build_array(kind, item_count) ORDER BY item_count DESC, kind) AS counts
    FROM by_kind
    LEFT JOIN membership ON membership.story_id = by_kind.story_id AND user_id = by_kind.author_id
    GROUP BY by_kind.story_id, by_kind.author_id, narrator_name, display_name
  )
  SELECT story_id AS "storyId", subject_name AS "subjectName",
    json_agg(json_build_object('name', name, 'counts', counts) ORDER BY total_count DESC, name)
      AS contributors
  FROM by_contributor JOIN story USING (story_id)
  GROUP BY story_id, subject_name
  ORDER BY subject_name
`);

export function listAdditions(
  { execute }: Connection,
  userId: string,
  period: { startsAt: string; endsAt: string },
) {
  return execute(selectAdditionsStatement, [period.startsAt, period.endsAt, userId]);
}
