import type { Language } from '@storytelling/domain';
import type { Mail } from '../../adapters/mailer';
import { markup, type Fragment } from '../../markup';

const MAX_SUBJECT_LENGTH = 160;
const SANS_FONT = 'font-family:-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';
const SERIF_FONT = 'font-family:Literata,Georgia,serif';

// Mail clients drop style sheets, so every style is inline.
export const STYLES = {
  paragraph: `margin:0 0 20px;${SANS_FONT};font-size:20px;line-height:1.5;color:#2B2420`,
  overline: `margin:0 0 12px;${SANS_FONT};font-size:20px;line-height:1.4;font-weight:600;color:#A0432A`,
  title: `margin:0 0 28px;${SERIF_FONT};font-size:30px;line-height:1.3;font-weight:400;color:#2B2420;white-space:pre-line`,
  code: `margin:-12px 0 24px;padding:16px 0;border-radius:16px;background:#F7E6DE;${SANS_FONT};font-size:44px;line-height:1.3;font-weight:600;letter-spacing:6px;color:#2B2420;text-align:center`,
  heading: `margin:0 0 8px;padding-top:24px;border-top:1px solid #E7DDCF;${SERIF_FONT};font-size:24px;color:#2B2420`,
  button: `display:block;box-sizing:border-box;width:100%;margin:0 0 24px;padding:20px 16px;border:0;border-radius:36px;background:#A0432A;color:#FFFFFF;${SANS_FONT};font-size:22px;line-height:1.3;font-weight:600;text-align:center;text-decoration:none;cursor:pointer`,
  footer: `margin:16px 8px;${SANS_FONT};font-size:16px;line-height:1.5;color:#675C53;text-align:center`,
};

interface Link {
  label: string;
  url: string;
}

interface MailContent {
  to: string;
  language: Language;
  subject: string;
  overline?: string;
  title: string;
  /** A code to type, which completes `title`. */
  code?: string;
  action?: Link;
  paragraphs?: string[];
  sections?: { heading: string; lines: string[]; link: Link }[];
  /** Why the recipient gets this e-mail. */
  footer: string;
  unsubscribe?: Link;
}

export type MailTexts = Pick<MailContent, 'subject' | 'title' | 'paragraphs' | 'footer'>;

/** A card on the app's background, as an e-mail or a page. */
export function renderDocument(
  language: Language,
  title: string,
  card: Fragment,
  footer?: Fragment,
) {
  return markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
</head>
<body style="margin:0;background:#FAF6EF">
<div role="main" style="padding:24px 12px;background:#FAF6EF">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:560px;table-layout:fixed;overflow-wrap:break-word">
<tr><td style="padding:0 0 20px;${SERIF_FONT};font-size:20px;font-weight:600;color:#675C53;text-align:center">Family Storytelling</td></tr>
<tr><td style="padding:32px 24px 12px;border:1px solid #E7DDCF;border-radius:16px;background:#FFFFFF">${card}</td></tr>
<tr><td>${footer}</td></tr>
</table>
</div>
</body>
</html>`.source;
}

function renderHtml(content: MailContent): string {
  const { overline, title, action, paragraphs = [], sections = [], footer, unsubscribe } = content;
  const renderLink = ({ label, url }: Link, style: string) =>
    markup`<a href="${url}" rel="noreferrer" style="${style}">${label}</a>`;
  const card = [
    overline && markup`<p style="${STYLES.overline}">${overline}</p>`,
    markup`<h1 style="${STYLES.title}">${title}</h1>`,
    content.code && markup`<p style="${STYLES.code}">${content.code}</p>`,
    action && renderLink(action, STYLES.button),
    paragraphs.map((text) => markup`<p style="${STYLES.paragraph}">${text}</p>`),
    sections.map(({ heading, lines, link }) => [
      markup`<h2 style="${STYLES.heading}">${heading}</h2>`,
      lines.map((line) => markup`<p style="${STYLES.paragraph};margin-bottom:8px">${line}</p>`),
      renderLink(link, `${STYLES.button};margin-top:20px`),
    ]),
  ];
  const footerLines = [
    footer,
    unsubscribe && renderLink(unsubscribe, 'display:inline-block;padding:12px 16px;color:#675C53'),
  ].map((line) => line && markup`<p style="${STYLES.footer}">${line}</p>`);
  return renderDocument(content.language, content.subject, card, footerLines);
}

function renderText(content: MailContent): string {
  const { overline, title, action, paragraphs = [], sections = [], footer, unsubscribe } = content;
  const renderLink = (link?: Link) => link && `${link.label}:\n${link.url}`;
  const sectionTexts = sections.map(({ heading, lines, link }) =>
    [heading, ...lines, renderLink(link)].join('\n'),
  );
  return [
    overline,
    content.code ? `${title} ${content.code}` : title,
    renderLink(action),
    ...paragraphs,
    ...sectionTexts,
    footer,
    renderLink(unsubscribe),
  ]
    .filter(Boolean)
    .join('\n\n');
}

function formatSubject(subject: string): string {
  const codePoints = [...subject.replace(/[\s\p{Cc}]+/gu, ' ')];
  const ellipsis = codePoints.length > MAX_SUBJECT_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_SUBJECT_LENGTH).join('') + ellipsis;
}

export function renderMail(content: MailContent): Mail {
  const { to, subject, unsubscribe } = content;
  return {
    to,
    subject: formatSubject(subject),
    text: renderText(content),
    html: renderHtml(content),
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(unsubscribe && {
        'List-Unsubscribe': `<${unsubscribe.url}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
  };
}
