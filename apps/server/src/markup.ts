/** HTML or XML that is already escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Fragment = Markup | string | number | false | null | undefined | readonly Fragment[];

/** XML allows none of these, even as references. */
const INVALID_CHARACTER_PATTERN = /[^\P{Cc}\t\n\r]|[\uFFFE\uFFFF]/gu;

function serializeFragment(fragment: Fragment): string {
  if (fragment instanceof Markup) return fragment.source;
  if (fragment === null || fragment === undefined || fragment === false) return '';
  if (typeof fragment === 'object') return fragment.map(serializeFragment).join('');
  return String(fragment)
    .replace(INVALID_CHARACTER_PATTERN, ' ')
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every string. Attribute values must be in double quotes. */
export function markup(literals: TemplateStringsArray, ...fragments: Fragment[]): Markup {
  return new Markup(String.raw({ raw: literals }, ...fragments.map(serializeFragment)));
}
