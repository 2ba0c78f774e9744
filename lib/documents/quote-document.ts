import { cutList } from '@/lib/parts/cut-list';
import { overviewFigure } from '@/lib/figure/sheet/overview';
import type { Project } from '@/lib/model/project';
import type { Quote } from '@/lib/model/quote';
import type { PricedLine } from '@/lib/quote/lines';
import { quoteName, type PricedQuote } from '@/lib/quote/price-quote';
import { writeAmount, writeMoney, writeQuantity, writeTaxRate } from '@/lib/units/money-display';
import { oneLine } from '@/lib/units/text';

import { writeDay } from './dates';
import { requireSound } from './dxf';
import { a4Document, html, type Html, type PrintJob } from './html';
import { runningHead, stoneOf, type Parties } from './letterhead';
import { QUOTE_CSS } from './quote-style';
import { toSvg } from './svg';

/** In rows of one line of text, with room to spare: each print engine sets type a little differently. */
const ROWS = { firstPage: 15, laterPage: 31, closing: 6 };
const LETTERS_PER_ROW = 44;
const DRAWING = { width: 680, height: 225 };

/** The pages are broken here, so that each has its heading and the totals never stand alone. */
function paginate(lines: readonly PricedLine[]): PricedLine[][] {
  const pages: PricedLine[][] = [[]];
  let room = ROWS.firstPage;
  for (const line of lines) {
    const rows =
      Math.ceil(line.description.length / LETTERS_PER_ROW) + (line === lines.at(-1) ? ROWS.closing : 0);
    if (rows > room && pages[pages.length - 1].length > 0) {
      pages.push([]);
      room = ROWS.laterPage;
    }
    pages[pages.length - 1].push(line);
    room -= rows;
  }
  return pages;
}

const details = (...lines: (string | false | undefined)[]): Html =>
  html`<p class="soft">${lines.filter(Boolean).join('\n')}</p>`;

const party = (caption: string, name: string, ...lines: (string | undefined)[]): Html =>
  html`<div>
    <p class="caption">${caption}</p>
    <p class="serif">${oneLine(name)}</p>
    ${details(...lines)}
  </div>`;

function opening({ project, client, settings }: Parties, title: string, quote?: Quote): Html {
  const { companyName, companyAddress, companyPhone, taxNumber } = settings;
  const dates = quote
    ? [writeDay(quote.savedAt), `Valid until ${writeDay(quote.validUntil)}`]
    : ['Not saved'];
  return html`<div class="head">
      <div>
        <p class="serif">${oneLine(companyName)}</p>
        ${details(companyAddress, companyPhone, taxNumber && `Tax number ${taxNumber}`)}
      </div>
      <div class="number">
        <p class="serif">${title}</p>
        ${details(...dates)}
      </div>
    </div>
    <div class="parties">
      ${party('Client', client.name, client.company, client.phone, client.email)}
      ${party('Project', project.title, project.siteAddress)} ${party('Material', stoneOf(project))}
    </div>
    <div class="drawing whole">${drawingOf(project)}</div>`;
}

const drawingOf = (project: Project): Html => toSvg(overviewFigure(cutList(project), DRAWING), DRAWING);

const row = ({ description, quantity, unit, unitPrice, total }: PricedLine): Html =>
  html`<div class="line whole">
    <p class="serif">${description}</p>
    <p>${writeQuantity(quantity, unit)}</p>
    <p>${unitPrice === undefined ? 'not priced' : writeAmount(unitPrice)}</p>
    <p class="serif">${unitPrice === undefined ? '–' : writeAmount(total)}</p>
  </div>`;

const table = (lines: readonly PricedLine[], currency: string): Html =>
  html`<div class="line caption whole">
      <p>Work</p>
      <p>Quantity</p>
      <p>Unit price</p>
      <p>Total ${currency}</p>
    </div>
    ${lines.map(row)}`;

const sumRow = (name: string, amount: string): Html =>
  html`<div class="line">
    <p>${name}</p>
    <p class="serif">${writeAmount(amount)}</p>
  </div>`;

const closing = (priced: PricedQuote, terms: string): Html =>
  html`<div class="totals whole">
      ${sumRow('Subtotal', priced.subtotal)} ${sumRow(`Tax ${writeTaxRate(priced.taxRate)}`, priced.tax)}
      <div class="line total">
        <p class="caption">Total</p>
        <p class="serif">${writeMoney(priced.total, priced.currency)}</p>
      </div>
      ${priced.unpriced.length > 0 && details('Work that is not priced is not in this total.')}
    </div>
    <div class="whole">
      ${
        terms &&
        html`<div class="terms">
          <p class="caption">Terms</p>
          ${details(terms)}
        </div>`
      }
      <div class="signing caption">
        <p>Place and date</p>
        <p>Accepted by the client: signature</p>
      </div>
    </div>`;

/** Throws if a piece is at fault. A quote that is not saved as it stands prints as a draft, with no number. */
export function quoteDocument(parties: Parties, priced: PricedQuote): PrintJob {
  requireSound(parties.project);
  const quote = priced.standing === 'saved' ? parties.project.quote : undefined;
  const title = quote ? `Quote ${quoteName(quote)}` : 'Draft quote';
  const pages = paginate(priced.lines);
  const leaves = pages.map(
    (lines, index) =>
      html`<div class="leaf">
        ${index === 0 ? opening(parties, title, quote) : runningHead(parties, `${title} · page ${index + 1}`)}
        ${table(lines, priced.currency)}
        ${index === pages.length - 1 ? closing(priced, parties.settings.terms) : details('Continued on the next page.')}
      </div>`,
  );
  return a4Document({ title, css: QUOTE_CSS, body: html`${leaves}` });
}
