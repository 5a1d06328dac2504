import type { AssignableRole, CreateFields, EventCategory } from '@storytelling/domain';
import type { PhotoScene } from './draw-photo';

// Every person and event here is fictional.

export const OWNER_NAME = 'Elena';
export const ROLE_BY_RELATIVE = {
  Marco: 'editor',
  Lucia: 'contributor',
  Tomas: 'viewer',
} satisfies Record<string, AssignableRole>;
export type MemberName = typeof OWNER_NAME | keyof typeof ROLE_BY_RELATIVE;

export const PLACES = {
  guadalajara: {
    label: 'Guadalajara',
    address: 'Guadalajara, Jalisco, Mexico',
    lat: 20.677,
    lng: -103.347,
  },
  tlaquepaque: {
    label: 'Tlaquepaque',
    address: 'Tlaquepaque, Jalisco, Mexico',
    lat: 20.641,
    lng: -103.293,
  },
  chapala: {
    label: 'The pier at Chapala',
    address: 'Chapala, Jalisco, Mexico',
    lat: 20.288,
    lng: -103.192,
  },
  chicago: {
    label: 'Chicago, Illinois',
    address: 'Chicago, Illinois, United States',
    lat: 41.879,
    lng: -87.64,
  },
  bakery: {
    label: 'The bakery on 18th Street',
    address: 'Chicago, Illinois, United States',
    lat: 41.858,
    lng: -87.664,
  },
  dunes: {
    label: 'Indiana Dunes',
    address: 'Porter, Indiana, United States',
    lat: 41.662,
    lng: -87.063,
  },
};

interface SampleItem {
  author: MemberName;
  /** As a person would type it. */
  dateText?: string;
  place?: keyof typeof PLACES;
}

export interface SampleMemory extends SampleItem, CreateFields<'memory'> {
  albumName?: string;
  scene?: PhotoScene;
  durationSec?: number;
  /** Pango markup. */
  pages?: string[];
  comments?: [MemberName, string][];
}

interface SampleEvent extends SampleItem {
  dateText: string;
  title: string;
  category: EventCategory;
  description?: string;
  memories?: SampleMemory[];
}

function buildPhoto(
  author: MemberName,
  title: string,
  dateText: string | undefined,
  scene: PhotoScene,
  albumName?: string,
): SampleMemory {
  return { type: 'photo', author, title, dateText, scene, albumName };
}

const COUPLE = [0.95, 1.05];
const FAMILY = [0.95, 1.05, 0.6, 0.45];

export const EVENTS: SampleEvent[] = [
  {
    author: 'Elena',
    title: 'Born in Tlaquepaque',
    category: 'birth',
    dateText: '12 March 1944',
    place: 'tlaquepaque',
    description:
      'The fourth of six children, born in the room behind her father’s pottery workshop.',
    memories: [
      buildPhoto('Marco', 'The house with the kiln in the yard', '1940s', {
        palette: 'sepia',
        motif: 'house',
      }),
    ],
  },
  {
    author: 'Marco',
    title: 'Graduation',
    category: 'graduation',
    dateText: 'June 1962',
    place: 'guadalajara',
    description: 'First in her class in bookkeeping, and last in singing.',
  },
  {
    author: 'Elena',
    title: 'Wedding',
    category: 'wedding',
    dateText: '1968',
    place: 'guadalajara',
    description: 'Rosa married Luis on a Saturday morning. The band was late, so the guests sang.',
    memories: [
      buildPhoto(
        'Elena',
        'On the church steps',
        '1968',
        { palette: 'sepia', motif: 'church', figures: COUPLE },
        'The wedding',
      ),
      buildPhoto(
        'Marco',
        'Both families, standing still for once',
        '1968',
        { palette: 'silver', motif: 'tree', figures: [0.9, 1, ...COUPLE, 0.85, 0.6] },
        'The wedding',
      ),
      buildPhoto(
        'Elena',
        'The portrait from the hallway',
        '1968',
        { palette: 'sunset', motif: 'church', figures: COUPLE, isPortrait: true },
        'The wedding',
      ),
      buildPhoto(
        'Lucia',
        'Still dancing at dusk',
        '1968',
        { palette: 'dusk', motif: 'house', figures: COUPLE },
        'The wedding',
      ),
      {
        type: 'quote',
        author: 'Lucia',
        body: 'We had one suitcase and no doubts.',
        quoteSpeaker: 'Rosa',
        quoteContext: 'At their fiftieth anniversary dinner',
        comments: [['Marco', 'Dad always said there were two suitcases, and he carried both.']],
      },
      {
        type: 'voice',
        author: 'Marco',
        title: 'The tune the guests sang',
        durationSec: 52,
        narratorName: 'Rosa',
        transcript:
          'It went like this. My aunt started it, and by the second verse the whole street had joined in.',
      },
    ],
  },
  {
    author: 'Elena',
    title: 'Elena is born',
    category: 'child',
    dateText: '3 October 1970',
    place: 'guadalajara',
  },
  {
    author: 'Marco',
    title: 'Move to Chicago',
    category: 'move',
    dateText: '1974',
    place: 'chicago',
    memories: [
      buildPhoto('Marco', 'Our first look at the city', 'November 1974', {
        palette: 'silver',
        motif: 'skyline',
        figures: FAMILY,
      }),
      {
        type: 'written',
        author: 'Elena',
        title: 'The first snow',
        dateText: 'December 1974',
        body: 'None of us had ever seen snow. Mamá woke us at five in the morning, put bread bags over our socks, and marched us down three flights of stairs.\n\nShe stood in the middle of the street with her face turned up and said nothing at all, which had never happened before. Then a neighbour we had not met came out with four pairs of mittens. Her name was Mrs. Novak, and she ate at our table every Sunday for the next twenty years.',
      },
      {
        type: 'document',
        docKind: 'letter',
        author: 'Marco',
        title: 'Letter to her sister Carmen',
        dateText: '9 January 1975',
        pages: [
          'Chicago, 9 January 1975\n\nDear Carmen,\n\nWe have two rooms and a radiator that knocks all night like a visitor. The children already correct my English.\n\nNobody here sells proper bread, so I have started baking my own.',
          'On Friday the landlord smelled it from the stairs and bought six rolls. Luis says I should open a shop. Imagine!\n\nKiss Mamá for me, and send cinnamon.\n\nYour sister,\nRosa',
        ],
      },
    ],
  },
  {
    author: 'Lucia',
    title: 'Night school',
    category: 'education',
    dateText: '1978',
    description: 'Three evenings a week, for two years.',
  },
  {
    author: 'Elena',
    title: 'Opens the bakery',
    category: 'career',
    dateText: 'May 1983',
    place: 'bakery',
    memories: [
      buildPhoto('Elena', 'Opening morning', 'May 1983', {
        palette: 'sunset',
        motif: 'shop',
        figures: [1],
      }),
      {
        type: 'document',
        docKind: 'recipe',
        author: 'Lucia',
        title: 'Sunday conchas',
        pages: [
          '<big>Sunday conchas</big>\n\n4 cups of flour\n2 eggs\nHalf a cup of sugar\nHalf a cup of butter\nWarm milk and yeast\nCinnamon, more than you think\n\nKnead for the length of three songs. Leave it alone until it doubles.',
        ],
      },
    ],
  },
  {
    author: 'Lucia',
    title: 'Eightieth birthday',
    category: 'other',
    dateText: '12 March 2024',
    place: 'chicago',
    memories: [
      buildPhoto('Lucia', 'Everyone came', '12 March 2024', {
        palette: 'dusk',
        motif: 'skyline',
        figures: [1, 1.05, 0.85, ...FAMILY],
      }),
    ],
  },
];

export const UNATTACHED_MEMORIES: SampleMemory[] = [
  buildPhoto(
    'Marco',
    'Waiting for the boat',
    'July 1971',
    { palette: 'lake', motif: 'boat', figures: COUPLE },
    'Summers by the water',
  ),
  buildPhoto(
    'Marco',
    'The picnic tree',
    'August 1972',
    { palette: 'sunset', motif: 'tree', figures: FAMILY },
    'Summers by the water',
  ),
  buildPhoto(
    'Elena',
    'Our last summer at the lake',
    '1973',
    { palette: 'dusk', motif: 'boat', figures: [0.95, 0.5], isPortrait: true },
    'Summers by the water',
  ),
  {
    ...buildPhoto(
      'Lucia',
      'She said it was almost as good as Chapala',
      'July 1996',
      { palette: 'lake', motif: 'tree', figures: [0.95, 0.45] },
      'Summers by the water',
    ),
    place: 'dunes',
  },
  buildPhoto('Marco', 'Does anyone know this house?', undefined, {
    palette: 'silver',
    motif: 'house',
    figures: [0.9, 0.55],
  }),
  {
    type: 'place',
    author: 'Elena',
    title: PLACES.chapala.label,
    place: 'chapala',
    dateText: '1966',
    body: 'Luis proposed at the end of this pier. He dropped the ring, and she caught it.',
  },
  {
    type: 'voice',
    author: 'Elena',
    title: 'Her lullaby',
    durationSec: 34,
    narratorName: 'Rosa',
    promptId: 'love-song',
  },
  {
    type: 'written',
    author: 'Lucia',
    title: 'Wet clay and cinnamon',
    dateText: '1950s',
    narratorName: 'Rosa',
    promptId: 'childhood-kitchen-smell',
    body: 'The kitchen shared a wall with the workshop, so everything tasted a little of wet clay. My mother boiled the coffee with cinnamon to fight it. I was thirty before I found out that coffee does not smell like rain everywhere.',
  },
  {
    type: 'quote',
    author: 'Marco',
    body: 'Bread and bad news should both be left to rest overnight.',
    quoteSpeaker: 'Rosa',
    promptId: 'family-catchphrase',
  },
];
