import { formatDuration } from '@storytelling/domain';
import type { ContentMemory } from '../../story-content';
import { markup, type Fragment, type Markup } from '../../../markup';
import { formatRatioStyle, renderLinkedImage, renderPlayer } from './render-files';
import type { SiteContext } from './site-context';

export const renderText = (className: string, text: string | null | undefined) =>
  text && markup`<p class="${className}" dir="auto">${text}</p>`;

/** Joins the present `details` into one line. */
export function renderDetails(details: (string | false | null | undefined)[]) {
  const items = details
    .filter(Boolean)
    .map((detail, index) => markup`${index > 0 && ' · '}<bdi>${detail}</bdi>`);
  return items.length > 0 && markup`<p class="details">${items}</p>`;
}

export function getMemoryLabel({ messages }: SiteContext, memory: ContentMemory): string {
  const quote = memory.type === 'quote' ? memory.body : null;
  const placeLabel = memory.type === 'place' ? memory.place?.label : null;
  return memory.title ?? quote ?? placeLabel ?? memory.questionText ?? messages.types[memory.type];
}

export function renderMemoryDetails(site: SiteContext, memory: ContentMemory) {
  const { messages, formatDate } = site;
  const { place, files, narratorName, authorName } = memory;
  return renderDetails([
    formatDate(memory),
    place?.label !== getMemoryLabel(site, memory) && place?.label,
    ...files.map(({ durationSec }) => durationSec !== null && formatDuration(durationSec)),
    narratorName && messages.formatNarrator(narratorName),
    authorName && messages.formatAuthor(authorName),
  ]);
}

function renderAnnotations(site: SiteContext, memory: ContentMemory) {
  const { messages } = site;
  const transcriptLabel =
    memory.transcriptSource === 'automatic' ? messages.automaticTranscript : messages.transcript;
  const transcript =
    memory.transcript &&
    markup`<details><summary>${transcriptLabel}</summary>${renderText('prose', memory.transcript)}</details>`;
  const comments = memory.comments.map(
    ({ authorName, body }) =>
      markup`<li><b dir="auto">${authorName ?? messages.unknownAuthor}</b>${renderText('prose', body)}</li>`,
  );
  return [
    transcript,
    memory.photoMemoryId && markup`<a href="#${memory.photoMemoryId}">${messages.relatedPhoto}</a>`,
    renderMemoryDetails(site, memory),
    comments.length > 0 && markup`<ul class="comments">${comments}</ul>`,
  ];
}

function renderBody(site: SiteContext, memory: ContentMemory): Fragment {
  const label = getMemoryLabel(site, memory);
  const files = memory.files.map(site.getFile);
  const body = renderText('prose', memory.body);
  switch (memory.type) {
    case 'quote':
      return markup`<blockquote dir="auto">${memory.body}</blockquote>
${renderText('speaker', memory.quoteSpeaker)}${renderText('prose', memory.quoteContext)}`;
    case 'voice':
      return [files.map((file) => renderPlayer(site, file, label)), body];
    case 'document': {
      const pages = files.map((file, index) =>
        renderLinkedImage(site, file, `${label}, ${site.messages.formatPage(index + 1)}`),
      );
      return [markup`<div class="pages">${pages}</div>`, body];
    }
    case 'place':
      return [renderDetails([memory.place?.address]), body];
    case 'photo':
    case 'written':
      return body;
  }
}

function renderCard(site: SiteContext, memory: ContentMemory) {
  const heading = memory.title ?? (memory.type === 'place' && memory.place?.label);
  return markup`<article class="card ${memory.type}" id="${memory.id}">
${renderText('question', memory.questionText)}${heading && markup`<h3 dir="auto">${heading}</h3>`}
${renderBody(site, memory)}${renderAnnotations(site, memory)}</article>\n`;
}

function renderMemory(site: SiteContext, memory: ContentMemory) {
  const label = getMemoryLabel(site, memory);
  if (site.renderedMemoryIds.has(memory.id)) {
    return markup`<a class="card" href="#${memory.id}" dir="auto">${label}</a>\n`;
  }
  site.renderedMemoryIds.add(memory.id);
  const files = memory.files.map(site.getFile);
  if (memory.type !== 'photo' || !files[0]) return renderCard(site, memory);
  return markup`<figure id="${memory.id}" style="${formatRatioStyle(files[0])}">
${files.map((file) => renderLinkedImage(site, file, label))}
<figcaption>${renderText('question', memory.questionText)}${renderText('prose', memory.title)}
${renderBody(site, memory)}${renderAnnotations(site, memory)}</figcaption></figure>\n`;
}

export function* renderMemories(site: SiteContext, memories: ContentMemory[]): Generator<Markup> {
  if (memories.length === 0) return;
  yield markup`<div class="memories">`;
  for (const memory of memories) yield renderMemory(site, memory);
  yield markup`</div>`;
}
