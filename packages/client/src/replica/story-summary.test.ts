import { expect, test } from 'vitest';
import { createRowMaps } from './row-maps';
import { summarizeStory } from './story-summary';

test.each([
  [true, 'Lupe', 1],
  [false, 'Elena', 0],
])(
  "with isLinkAnswer %s, the asker's memory is activity of %s",
  (isLinkAnswer, authorName, newMemoryCount) => {
    const rows = {
      story: [{ id: 'story' }],
      membership: [{ id: 'member', userId: 'elena', displayName: 'Elena' }],
      memory: [
        {
          id: 'answer',
          type: 'voice',
          authorId: 'elena',
          narratorName: 'Lupe',
          isLinkAnswer,
          createdAt: '2027-01-02',
        },
      ],
    };
    const tables = createRowMaps((entity) => rows[entity] ?? []);
    expect(summarizeStory(tables, { id: 'story', visitedAt: '2027-01-01' }, 'elena')).toMatchObject(
      {
        newMemoryCount,
        lastActivity: { authorName },
      },
    );
  },
);
