import type { EventCategory } from '../entities';

const KIND_BY_TAG = {
  BIRT: 'birth',
  ADOP: 'adoption',
  BAPM: 'baptism',
  CHR: 'baptism',
  CHRA: 'baptism',
  BLES: 'blessing',
  BARM: 'barMitzvah',
  BASM: 'batMitzvah',
  FCOM: 'firstCommunion',
  CONF: 'confirmation',
  ORDN: 'ordination',
  EDUC: 'education',
  GRAD: 'graduation',
  OCCU: 'occupation',
  RETI: 'retirement',
  RESI: 'residence',
  EMIG: 'emigration',
  IMMI: 'immigration',
  NATU: 'naturalization',
  CENS: 'census',
  ENGA: 'engagement',
  MARB: 'marriageBanns',
  MARC: 'marriageContract',
  MARS: 'marriageContract',
  MARL: 'marriageLicense',
  MARR: 'marriage',
  DIVF: 'divorceFiling',
  DIV: 'divorce',
  ANUL: 'annulment',
  WILL: 'will',
  DEAT: 'death',
  BURI: 'burial',
  CREM: 'cremation',
  PROB: 'probate',
  EVEN: 'other',
} as const;

/** `childBirth` is the birth of the individual's child. The `detail` of `other` names it. */
export type TreeEventKind = (typeof KIND_BY_TAG)[keyof typeof KIND_BY_TAG] | 'childBirth';

const CATEGORY_BY_KIND: Partial<Record<TreeEventKind, EventCategory>> = {
  birth: 'birth',
  education: 'education',
  graduation: 'graduation',
  marriage: 'wedding',
  childBirth: 'child',
  residence: 'move',
  emigration: 'move',
  immigration: 'move',
  occupation: 'career',
  retirement: 'career',
};

export function findEventKind(tag: string): TreeEventKind | undefined {
  const kindByTag: Partial<Record<string, TreeEventKind>> = KIND_BY_TAG;
  return kindByTag[tag];
}

export function getEventCategory(kind: TreeEventKind): EventCategory {
  return CATEGORY_BY_KIND[kind] ?? 'other';
}
