import { tint } from '@/constants/theme';

/** Markup that is safe to print. Only `html` makes it, so any plain string is users' text. */
export type Html = { readonly markup: string };
export type PrintJob = { html: string; landscape: boolean; marginMm: number };

type Filling = string | number | Html | false | undefined | readonly Filling[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};
// SVG is read as XML when it is turned into a picture, and one of these would void all of it.
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function fill(filling: Filling): string {
  if (filling === false || filling === undefined) return '';
  if (typeof filling === 'object') return 'markup' in filling ? filling.markup : filling.map(fill).join('');
  return String(filling)
    .replace(NOT_XML, '')
    .replace(/[&<>"']/g, (sign) => ENTITIES[sign]);
}

/** Escapes whatever is put in, unless it is `Html` already. Lists are joined; `false` and `undefined` are left out. */
export const html = (parts: TemplateStringsArray, ...fillings: Filling[]): Html => ({
  markup: parts.reduce((markup, part, index) => markup + fill(fillings[index - 1]) + part),
});

type PageSetup = {
  title: string;
  body: Html;
  /** The document's own rules, never users' text. Start each with `.document`: a browser prints inside the app's page. */
  css?: string;
  landscape?: boolean;
  marginMm?: number;
};

const SHARED_CSS = `
.document { font: 10pt/1.4 Helvetica, Arial, sans-serif; color: ${tint.text}; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.document * { box-sizing: border-box; margin: 0; }
.document .serif { font-family: 'Times New Roman', Times, serif; }
.document .caption { font-size: 7.5pt; font-weight: 600; letter-spacing: 0.1em; text-transform: uppercase;
  color: ${tint.textFaint}; }
.document svg { display: block; width: 100%; height: auto; }`;

/** An A4 document, with the classes `serif` and `caption`. A drawing fills the width of its parent. */
export function a4Document({ title, body, css = '', landscape = false, marginMm = 15 }: PageSetup): PrintJob {
  const page = `@page { size: A4 ${landscape ? 'landscape' : 'portrait'}; margin: ${marginMm}mm; }`;
  const rules: Html = { markup: page + SHARED_CSS + css };
  // prettier-ignore
  const whole = html`<!DOCTYPE html><html><head><meta charset="utf-8"><title>${title}</title>
<meta name="viewport" content="width=device-width, initial-scale=1"></head>
<body style="margin: 0"><div class="document"><style>${rules}</style>${body}</div></body></html>`;
  return { html: whole.markup, landscape, marginMm };
}
