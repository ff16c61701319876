import { APP_NAME } from '@movematch/domain';
import escape from 'escape-html';

export interface Link {
  label: string;
  url: string;
}

/** What a mail says, apart from how it looks. */
export interface Letter {
  greeting: string;
  items: { headline: string; detail?: string; link?: Link }[];
  footnotes: (string | Link)[];
}

const linkAsText = ({ label, url }: Link): string => `${label}:\n${url}`;

export function asText({ greeting, items, footnotes }: Letter): string {
  const paragraphs = items.map(({ headline, detail, link }) =>
    [headline, detail, link && linkAsText(link)].filter(Boolean).join('\n'),
  );
  const notes = footnotes.map((note) => (typeof note === 'string' ? note : linkAsText(note)));
  return `${[greeting, ...paragraphs, ...notes].join('\n\n')}\n`;
}

// Inline, since many mail programs drop style sheets.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#F1F2F6;color:#171717;font:20px/1.5 Arial,Helvetica,sans-serif',
  page: 'max-width:560px;margin:0 auto;overflow-wrap:anywhere',
  brand: 'margin:0 0 16px;font-size:24px;font-weight:bold',
  card: 'margin:0 0 16px;padding:24px;border-radius:14px;background:#FFFFFF',
  headline: 'margin:0;font-size:24px;line-height:1.3',
  detail: 'margin:12px 0 0',
  button:
    'display:inline-block;margin-top:20px;padding:14px 24px;border-radius:14px;background:#2563EB;color:#FFFFFF;font-weight:bold;text-decoration:none',
  note: 'margin:16px 0 0;color:#525252;font-size:17px',
  noteLink: 'color:#1D4ED8',
};

const element = (tag: string, style: string, html: string): string => `<${tag} style="${style}">${html}</${tag}>`;
const anchor = ({ label, url }: Link, style: string): string =>
  `<a href="${escape(url)}" style="${style}">${escape(label)}</a>`;

function card({ headline, detail, link }: Letter['items'][number]): string {
  const parts = [
    element('h2', STYLES.headline, escape(headline)),
    detail && element('p', STYLES.detail, escape(detail)),
    link && anchor(link, STYLES.button),
  ];
  return element('div', STYLES.card, parts.join(''));
}

export function asHtml({ greeting, items, footnotes }: Letter): string {
  const page = [
    element('h1', STYLES.brand, APP_NAME),
    `<p>${escape(greeting)}</p>`,
    ...items.map(card),
    ...footnotes.map((note) =>
      element('p', STYLES.note, typeof note === 'string' ? escape(note) : anchor(note, STYLES.noteLink)),
    ),
  ];
  const head = `<meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${APP_NAME}</title>`;
  const body = element('body', STYLES.body, element('div', STYLES.page, page.join('\n')));
  return `<!doctype html><html lang="en-AU"><head>${head}</head>${body}</html>`;
}
