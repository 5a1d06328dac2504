import { MAX_JSON_VALUES } from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import { ProblemError } from './problem';

/** Counts one value for each comma and opening bracket outside a string. */
function exceedsValueLimit(json: string): boolean {
  if (json.length <= MAX_JSON_VALUES) return false;
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length && valueCount <= MAX_JSON_VALUES; index += 1) {
    const character = json.charAt(index);
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && ',[{'.includes(character)) valueCount += 1;
  }
  return valueCount > MAX_JSON_VALUES;
}

/**
 * Makes JSON the only body type. Parsing and validation cost far more per value than per byte, so
 * the values are counted first.
 */
export function registerJsonParser(api: FastifyInstance): void {
  // A prototype key is dropped, since refusing it in one mutation would fail the whole batch.
  const parseJson = api.getDefaultJsonParser('remove', 'remove');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      if (!exceedsValueLimit(json)) return parseJson(request, json, done);
      const detail = `Request body exceeds MAX_JSON_VALUES (${MAX_JSON_VALUES})`;
      done(new ProblemError('request_too_large', detail));
    },
  );
}
