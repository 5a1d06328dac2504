import type { ManifestEntry, ManifestFile } from '../manifest';
import { markup } from '../../../markup';
import type { SiteContext } from './site-context';

const toUrl = ({ path }: ManifestEntry) => path.split('/').map(encodeURIComponent).join('/');

/** The style that sizes an image's box before it loads. The browser applies the EXIF rotation. */
export function formatRatioStyle({ width, height, rotationDegrees }: ManifestFile): string {
  const ratio = (width ?? 4) / (height ?? 3);
  return `--ratio:${(rotationDegrees % 180 === 0 ? ratio : 1 / ratio).toFixed(3)}`;
}

export function renderImage(file: ManifestFile, description: string) {
  return (
    file.content &&
    markup`<img src="${toUrl(file.content)}" alt="${description}" style="${formatRatioStyle(file)}" loading="lazy" decoding="async">`
  );
}

function renderMissingFile({ messages }: SiteContext, { missingReason, original }: ManifestFile) {
  const originalLink =
    original && markup` <a href="${toUrl(original)}">${messages.originalRecording}</a>`;
  return markup`<p class="notice">${missingReason && messages.missingReasons[missingReason]}${originalLink}</p>`;
}

export function renderLinkedImage(site: SiteContext, file: ManifestFile, description: string) {
  if (!file.content) return renderMissingFile(site, file);
  return markup`<a href="${toUrl(file.content)}">${renderImage(file, description)}</a>`;
}

function renderWaveform(peaks: number[]) {
  const bars = peaks.map((peak, index) => `M${index}.5 ${(100 - peak) / 2}v${peak}`);
  return markup`<svg class="waveform" viewBox="0 -5 ${peaks.length} 110" preserveAspectRatio="none" aria-hidden="true"><path d="${bars}"/></svg>`;
}

export function renderPlayer(site: SiteContext, file: ManifestFile, label: string) {
  if (!file.content) return renderMissingFile(site, file);
  return markup`<div class="player">${file.waveformPeaks && renderWaveform(file.waveformPeaks)}
<audio controls preload="none" src="${toUrl(file.content)}" aria-label="${label}"></audio></div>`;
}
