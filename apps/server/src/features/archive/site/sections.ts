import { getAgeAtDate, groupBy, truncateDate } from '@storytelling/domain';
import type { ContentEvent, ContentMemory, TimelineEntry } from '../../story-content';
import { markup, type Markup } from '../../../markup';
import { formatYearRange } from '../../../year-range';
import { formatRatioStyle, renderImage } from './render-files';
import {
  getMemoryLabel,
  renderDetails,
  renderMemories,
  renderMemoryDetails,
  renderText,
} from './render-memories';
import type { SiteContext } from './site-context';

interface Section {
  id: string;
  title: string;
  body: Iterable<Markup>;
}

function formatAge({ content: { story }, messages }: SiteContext, event: ContentEvent) {
  const { subjectBirthDate: date, subjectBirthDatePrecision: datePrecision } = story;
  const age = date && datePrecision && getAgeAtDate({ date, datePrecision }, event);
  if (!age || age.years === 0) return null;
  return (age.isApproximate ? messages.formatApproximateAge : messages.formatAge)(age.years);
}

function* renderEvent(site: SiteContext, event: ContentEvent) {
  const credit = event.authorName && site.messages.formatAuthor(event.authorName);
  yield markup`<article class="event"><header><p class="date">${site.formatDate(event)}</p>
<h3 dir="auto">${event.title}</h3>${renderDetails([formatAge(site, event), event.place?.label, credit])}
</header>${renderText('prose', event.description)}`;
  yield* renderMemories(site, event.memories);
  yield markup`</article>\n`;
}

/** The memories between two events, under their years. */
function* renderGroup(site: SiteContext, memories: ContentMemory[]) {
  if (!memories[0]) return;
  const label = formatYearRange(memories) || site.formatDate(memories[0]);
  yield markup`<div class="event group"><p class="date">${label}</p>`;
  yield* renderMemories(site, memories);
  yield markup`</div>\n`;
}

function* renderDecade(site: SiteContext, entries: TimelineEntry[]) {
  const adjacentMemories: ContentMemory[] = [];
  yield markup`<div class="timeline">`;
  for (const { kind, item } of entries) {
    if (kind === 'memory') {
      adjacentMemories.push(item);
      continue;
    }
    yield* renderGroup(site, adjacentMemories.splice(0));
    yield* renderEvent(site, item);
  }
  yield* renderGroup(site, adjacentMemories);
  yield markup`</div>`;
}

function listDecadeSections(site: SiteContext): Section[] {
  const entriesByDecade = groupBy(site.content.timeline, ({ item }) =>
    truncateDate(item.date ?? '', 'decade'),
  );
  return [...entriesByDecade].map(([date, entries]) => ({
    id: date.slice(0, 4),
    title: site.formatDate({ date, datePrecision: 'decade' }) ?? '',
    body: renderDecade(site, entries),
  }));
}

function* renderAlbums(site: SiteContext) {
  const { messages, content, getFile } = site;
  for (const { name, memories } of content.albums) {
    const count =
      memories.length > 0 ? messages.formatPhotoCount(memories.length) : messages.emptyAlbum;
    yield markup`<article class="album"><h3 dir="auto">${name}</h3>${renderDetails([count])}<div class="tiles">`;
    for (const memory of memories) {
      for (const file of memory.files.map(getFile)) {
        const image = renderImage(file, getMemoryLabel(site, memory));
        if (image)
          yield markup`<a href="#${memory.id}" style="${formatRatioStyle(file)}">${image}</a>\n`;
      }
    }
    yield markup`</div></article>`;
  }
}

function* renderIndex(site: SiteContext, memories: ContentMemory[], introduction?: string) {
  yield markup`${renderText('notice', introduction)}<div class="index">`;
  for (const memory of memories) {
    const [firstFile] = memory.files;
    const preview =
      memory.type === 'document' && firstFile && renderImage(site.getFile(firstFile), '');
    yield markup`<a class="card" href="#${memory.id}">${preview}<div>
<h3 dir="auto">${getMemoryLabel(site, memory)}</h3>${renderMemoryDetails(site, memory)}</div></a>\n`;
  }
  yield markup`</div>`;
}

/** Lists the sections that have content. Each `body` renders as it is iterated. */
export function listSections(site: SiteContext): Section[] {
  const { messages, getFile } = site;
  const { memories, undatedMemories, albums } = site.content;
  const documents = memories.filter(({ type }) => type === 'document');
  const recordings = memories.filter(({ type }) => type === 'voice');
  const incompleteMemories = memories.filter(({ files }) =>
    files.some((file) => getFile(file).missingReason),
  );
  const candidates = [
    ['undated', undatedMemories, renderMemories(site, undatedMemories)],
    ['albums', albums, renderAlbums(site)],
    ['documents', documents, renderIndex(site, documents)],
    ['recordings', recordings, renderIndex(site, recordings)],
    [
      'missingFiles',
      incompleteMemories,
      renderIndex(site, incompleteMemories, messages.missingExplanation),
    ],
  ] as const;
  return [
    ...listDecadeSections(site),
    ...candidates
      .filter(([, items]) => items.length > 0)
      .map(([id, , body]) => ({ id, title: messages[id], body })),
  ];
}
