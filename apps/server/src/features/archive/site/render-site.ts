import { markup } from '../../../markup';
import { renderImage } from './render-files';
import { renderDetails, renderText } from './render-memories';
import { listSections } from './sections';
import { createSiteContext, type ArchivedStory, type SiteContext } from './site-context';
import { STYLESHEET } from './stylesheet';

function renderTitle({ content, messages, getFile, formatDate }: SiteContext) {
  const { story, cover, events, memories } = content;
  const birthDate = formatDate({
    date: story.subjectBirthDate,
    datePrecision: story.subjectBirthDatePrecision,
  });
  const counts = renderDetails([
    memories.length > 0 && messages.formatMemoryCount(memories.length),
    events.length > 0 && messages.formatEventCount(events.length),
  ]);
  return markup`<header class="title">${cover && renderImage(getFile(cover), '')}<div>
${renderText('date', story.relationLabel)}<h1 dir="auto">${story.subjectName}</h1>
${renderText('birth', birthDate && messages.formatBirth(birthDate))}${counts}</div></header>`;
}

/** Yields index.html in pieces. The page needs no script, server or network. */
export function* renderSite(story: ArchivedStory): Generator<string> {
  const site = createSiteContext(story);
  const { content, messages } = site;
  const sections = listSections(site);
  const links = sections.map(({ id, title }) => markup`<a href="#${id}">${title}</a>`);
  yield markup`<!doctype html>
<html lang="${content.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>${content.story.subjectName}</title><style>${STYLESHEET}</style></head>
<body>${renderTitle(site)}
<div class="layout"><nav>${links}</nav><main>${sections.length === 0 && renderText('prose', messages.empty)}
`.source;
  for (const { id, title, body } of sections) {
    yield markup`<section id="${id}"><h2>${title}</h2>\n`.source;
    for (const { source } of body) yield source;
    yield '</section>\n';
  }
  const exportDate = site.formatDate({ date: story.exportedAt.slice(0, 10), datePrecision: 'day' });
  yield markup`</main></div><footer class="details">${messages.formatFooter(exportDate ?? '')}</footer>
</body></html>\n`.source;
}
