import type { Draft } from '@storytelling/client';
import { MEMORY_TYPES } from '@storytelling/domain';
import { z } from 'zod';

const TEXT_FIELDS = [
  'title',
  'subjectName',
  'body',
  'description',
  'quoteContext',
  'transcript',
  'message',
  'question',
];
const KINDS_BY_KEY_PREFIX = ['event', 'story', 'comment', 'ask', 'schedule', 'feedback'] as const;

/** The part of a `useDraft` record that is the same for every editor. */
const storedDraftSchema = z.object({
  path: z.string(),
  value: z.looseObject({
    type: z.enum(MEMORY_TYPES).optional().catch(undefined),
    place: z.object({ label: z.string() }).optional().catch(undefined),
    images: z.array(z.object({ caption: z.string() })).catch([]),
  }),
});

export type DraftSummary = ReturnType<typeof summarizeDrafts>[number];

/** Recordings first, then the most recent. */
export function summarizeDrafts(drafts: Iterable<Draft>) {
  return [...drafts]
    .flatMap((draft) => {
      const { data } = storedDraftSchema.safeParse(draft.value);
      if (!data) return [];
      const { path, value } = data;
      const keyKind = KINDS_BY_KEY_PREFIX.find((prefix) => draft.key.split(':')[0] === prefix);
      const texts = TEXT_FIELDS.map((field) => value[field]).filter(
        (text) => typeof text === 'string',
      );
      return {
        ...draft,
        // A comment's form is at the end of its screen, and takes the focus only on request.
        path: keyKind === 'comment' ? `${path.split('?')[0]}?draft=comment` : path,
        kind: value.type ?? keyKind ?? ('other' as const),
        hasRecording: value.type === 'voice' && draft.filePaths.length > 0,
        text: [...texts, value.place?.label, ...value.images.map(({ caption }) => caption)]
          .filter(Boolean)
          .join('\n\n'),
      };
    })
    .sort(
      (left, right) =>
        Number(right.hasRecording) - Number(left.hasRecording) ||
        right.updatedAt.localeCompare(left.updatedAt),
    );
}
