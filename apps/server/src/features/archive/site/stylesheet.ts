import { createRequire } from 'node:module';
import { Markup } from '../../../markup';

const FONTS = [
  { name: '400Regular', weight: 400, style: 'normal' },
  { name: '400Regular_Italic', weight: 400, style: 'italic' },
  { name: '600SemiBold', weight: 600, style: 'normal' },
];
const getFontPath = (name: string) => `fonts/Literata_${name}.ttf`;

export function listSiteAssets(): { path: string; sourcePath: string }[] {
  const resolveAsset = (path: string) =>
    createRequire(import.meta.url).resolve(`@expo-google-fonts/literata/${path}`);
  return [
    ...FONTS.map(({ name }) => ({
      path: getFontPath(name),
      sourcePath: resolveAsset(`${name}/Literata_${name}.ttf`),
    })),
    { path: 'fonts/LICENSE.txt', sourcePath: resolveAsset('LICENSE_FONT') },
  ];
}

const FONT_FACES = FONTS.map(
  ({ name, weight, style }) =>
    `@font-face { font-family: Literata; font-weight: ${weight}; font-style: ${style}; src: url(${getFontPath(name)}) }`,
);

export const STYLESHEET = new Markup(`
${FONT_FACES.join('\n')}
:root {
  color-scheme: light dark;
  --background: #faf6ef; --surface: #fff; --text: #2b2420; --muted: #675c53; --border: #e6dccd;
  --accent: #a0432a; --accent-surface: #f7e6de; --warning: #6b4e00; --warning-surface: #f7ebc8;
  --sans: system-ui, sans-serif; --row-height: 12rem; --tile-height: 5.5rem; --indent: 1.1rem;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #1c1815; --surface: #29231e; --text: #f3ebe0; --muted: #b9ac9e; --border: #433a32;
    --accent: #ee9c7e; --accent-surface: #43291f; --warning: #f0d58a; --warning-surface: #3d3211;
  }
}
* { box-sizing: border-box; margin: 0; min-width: 0 }
html { scroll-padding-top: 5rem; -webkit-text-size-adjust: 100% }
body {
  max-width: 68rem; margin: auto; padding: 0 1rem; background: var(--background); color: var(--text);
  font: 1.125rem/1.6 Literata, Georgia, serif; overflow-wrap: anywhere;
}
a { color: var(--accent) }
h1, h2, h3, b { font-weight: 600; line-height: 1.25 }
h1 { font-size: clamp(2.4rem, 7vw, 4rem); line-height: 1.1 }
h2 { margin-bottom: 1.25rem; font-size: 2rem }
h2::first-letter, nav a::first-letter, .date::first-letter { text-transform: uppercase }
h3 { font-size: 1.2rem }
img { display: block; width: 100%; aspect-ratio: var(--ratio); border-radius: 12px; background: var(--border) }
section { margin: 2rem 0 4rem }
footer { max-width: 36rem; margin: 0 auto; padding: 1rem 0 4rem; text-align: center }

.title { display: flex; flex-wrap: wrap; gap: 1.5rem 3rem; align-items: center; padding: 1rem 0 1.5rem }
.title img { flex: 1 1 24rem; max-width: calc(var(--ratio) * 26rem); border-radius: 20px }
.title div { flex: 1 1 20rem; display: grid; gap: .5rem }
.title div:only-child { padding: 2.5rem 0 1rem; text-align: center }
.birth, .question { font-style: italic }
.details { color: var(--muted); font: .875rem/1.5 var(--sans) }
.date { color: var(--accent); font: 600 .95rem/1.5 var(--sans) }
.prose, .question, blockquote { white-space: pre-wrap }
.question { color: var(--accent) }
.notice {
  padding: .75rem 1rem; border-radius: 12px; font: .95rem/1.5 var(--sans);
  color: var(--warning); background: var(--warning-surface);
}

nav {
  position: sticky; top: 0; z-index: 1; display: flex; gap: .5rem; overflow: auto;
  margin: 0 -1rem; padding: .6rem 1rem; background: var(--background);
}
nav a {
  flex: none; padding: .65rem 1rem; border: 1px solid var(--border); border-radius: 2rem;
  background: var(--surface); color: inherit; font: .95rem/1.4rem var(--sans); text-decoration: none;
}
nav a:hover { background: var(--accent-surface); color: var(--accent) }

.timeline { display: grid; gap: 2.5rem; margin-left: .35rem; padding-left: var(--indent); border-left: 2px solid var(--border) }
.event { position: relative; display: grid; gap: 1rem }
.event::before {
  content: ''; position: absolute; top: 0; left: calc(-12px - var(--indent)); width: 14px; height: 14px;
  border: 4px solid var(--background); border-radius: 50%; background: var(--accent);
}
.group::before { background: var(--muted); scale: .8 }
.group > .date { color: var(--muted) }
.event > header h3, .album h3 { margin: .1rem 0 .25rem; font-size: 1.5rem }
.memories { display: flex; flex-wrap: wrap; gap: 1.25rem 1rem }
figure { flex: calc(var(--ratio) * 100) 1 max(9rem, var(--ratio) * var(--row-height)); max-width: max(14rem, var(--ratio) * 26rem) }
figure img { max-width: calc(var(--ratio) * 26rem) }
figcaption { display: grid; gap: .2rem; padding-top: .5rem; font-size: 1rem; line-height: 1.45 }
.card {
  flex: 1 1 100%; display: grid; gap: .75rem; padding: clamp(1rem, 3vw, 1.5rem);
  border: 1px solid var(--border); border-radius: 16px; background: var(--surface);
}
.memories :target { outline: 2px solid var(--accent); outline-offset: 6px; border-radius: 12px }
.quote { border-color: transparent; background: var(--accent-surface) }
blockquote { font-size: 1.45rem; font-style: italic; line-height: 1.4 }
blockquote::before { content: '“'; display: block; height: 1.6rem; color: var(--accent); font-size: 3.5rem; line-height: 1 }
.speaker::before { content: '— ' }
.pages { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(45%, 11rem), 1fr)); gap: .75rem }
.pages img, .index img { border: 1px solid var(--border); border-radius: 6px }
.player { display: grid; gap: .5rem }
audio, .waveform { width: 100%; height: 3rem }
.waveform path { stroke: var(--accent); stroke-width: clamp(1.5px, .3vw, 3px); stroke-linecap: round; vector-effect: non-scaling-stroke }
summary { padding: .6rem 0; color: var(--accent); font: 600 .95rem/1.5 var(--sans); cursor: pointer }
.comments {
  display: grid; gap: .6rem; margin-top: .25rem; padding-left: .9rem; border-left: 3px solid var(--border);
  list-style: none; font: .95rem/1.5 var(--sans);
}

.album + .album { margin-top: 2.5rem }
.tiles { display: flex; flex-wrap: wrap; gap: .5rem; margin-top: .75rem }
.tiles a { flex: calc(var(--ratio) * 100) 1 calc(var(--ratio) * var(--tile-height)); max-width: calc(var(--ratio) * var(--tile-height) * 1.6) }
.index { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 19rem), 1fr)); gap: .75rem; margin-top: 1rem }
.index .card { display: flex; gap: 1rem; align-items: center; padding: 1rem; color: inherit; text-decoration: none }
.index .card:hover { border-color: var(--accent) }
.index h3 { margin-bottom: .25rem; font-size: 1.05rem }
.index img { flex: none; width: 4rem }

@media (min-width: 900px) {
  :root { --tile-height: 8rem; --indent: 2rem }
  html { scroll-padding-top: 2rem }
  body { padding: 0 2rem }
  .title { padding: 3rem 0; border-bottom: 1px solid var(--border) }
  .layout { display: grid; grid-template-columns: 11rem 1fr; gap: 3.5rem; align-items: start; padding-top: 1rem }
  nav { flex-direction: column; gap: 0; max-height: 100vh; padding: 2rem 0 }
  nav a { border-color: transparent; background: none }
}
@media print {
  nav, audio { display: none }
  .layout { display: block }
  figure, .quote { break-inside: avoid }
}
`);
