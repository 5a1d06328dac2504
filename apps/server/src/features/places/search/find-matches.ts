import { defineStatement, type Connection } from '../../../database';
import { ENTRY_COLUMNS, type GazetteerEntry } from '../gazetteer/dataset';
import { createPhoneticKey, listSingleEdits } from '../name-keys';
import type { ParsedQuery, Span } from './parse-query';

const MIN_PREFIX_LENGTH = 2;
const MAX_FUZZY_SPAN_COUNT = 8;
const MAX_FUZZY_WORD_COUNT = 4;

/** A gazetteer name that matches a span of the query. */
export interface NameMatch {
  span: Span;
  type: 'exact' | 'prefix' | 'typo' | 'phonetic';
  rank: number;
  /** Null for a code or an abbreviation. */
  spelling: string | null;
  entry: GazetteerEntry;
}

type MatchRow = GazetteerEntry & Omit<NameMatch, 'span' | 'entry'> & { spanIndex: number };

// A prefix of two or three letters starts too many names, so it searches the prominent ones only.
const findMatchesStatement = defineStatement<MatchRow>(`
  SELECT span.index AS "spanIndex", match.type, match.rank, match.spelling, ${ENTRY_COLUMNS}
  FROM json_to_recordset($1) AS span (index integer, key text, prefix text, phonetic text, edits text[])
  CROSS JOIN LATERAL (
    (SELECT 'exact' AS type, name.* FROM gazetteer.name
     WHERE key = span.key ORDER BY rank DESC LIMIT 500)
    UNION ALL
    (SELECT 'prefix', name.* FROM gazetteer.name
     WHERE length(span.prefix) < 4 AND rank >= 4
       AND key > span.prefix AND key < span.prefix || chr(1114111) ORDER BY rank DESC LIMIT 24)
    UNION ALL
    (SELECT 'prefix', name.* FROM gazetteer.name
     WHERE length(span.prefix) >= 4
       AND key > span.prefix AND key < span.prefix || chr(1114111) ORDER BY rank DESC LIMIT 24)
    UNION ALL
    (SELECT 'typo', name.* FROM gazetteer.name
     WHERE key = ANY (span.edits) ORDER BY rank DESC LIMIT 60)
    UNION ALL
    (SELECT 'phonetic', name.* FROM gazetteer.name
     WHERE phonetic_key = span.phonetic AND rank >= 4 ORDER BY rank DESC LIMIT 10)
  ) AS match
  CROSS JOIN LATERAL (SELECT * FROM gazetteer.entry WHERE id = match.entry_id LIMIT 1) AS entry
  ORDER BY match.rank DESC, entry.id
`);

/** Returns the matches of all spans, in descending order of rank. */
export async function findMatches(
  connection: Connection,
  { words, spans }: ParsedQuery,
): Promise<NameMatch[]> {
  const fuzzySpans = spans
    .filter(({ start, end, key }) => end - start <= MAX_FUZZY_WORD_COUNT && /^\D{4,30}$/.test(key))
    .slice(-MAX_FUZZY_SPAN_COUNT);
  const lookups = spans.map((span, index) => {
    const { key } = span;
    const isPrefix = span.end === words.length && key.length >= MIN_PREFIX_LENGTH && /\D/.test(key);
    return {
      index,
      key,
      ...(isPrefix && { prefix: key }),
      ...(fuzzySpans.includes(span) && {
        phonetic: createPhoneticKey(key),
        edits: listSingleEdits(key),
      }),
    };
  });
  const rows = await connection.execute(findMatchesStatement, [JSON.stringify(lookups)]);
  return rows.flatMap(({ spanIndex, type, rank, spelling, ...entry }) => {
    const span = spans[spanIndex];
    return span ? [{ span, type, rank, spelling, entry }] : [];
  });
}
