import { fromByteArray } from 'base64-js';

import { wrapText } from '@/lib/figure/core/text-fit';
import { overviewFigure } from '@/lib/figure/sheet/overview';
import { sum } from '@/lib/geometry/loop';
import type { Heading, PricedLine, Quote } from '@/lib/model/quote';
import { cutList, partsOf } from '@/lib/parts/cut-list';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { byStone } from '@/lib/parts/part';
import { headingOf, savedHeading } from '@/lib/quote/issue';
import { quoteName, type PricedQuote } from '@/lib/quote/price-quote';
import { describeStone, noteOf, sumRows, writeLineQuantity, type SumRow } from '@/lib/quote/wording';
import { writeAmount, writeMoney } from '@/lib/units/money-display';
import { isolated, oneLine } from '@/lib/units/text';

import { writeDay } from './dates';
import { requireSound } from './dxf';
import { a4Document, html, type Html, type PrintJob } from './html';
import type { Parties } from './letterhead';
import { included } from './quote-contents';
import { QUOTE_CSS } from './quote-style';
import { toSvg } from './svg';

/** What is never split between pages, and its height in millimetres. `header` is repeated where it starts a page. */
type Block = { body: Html; mm: number; header?: Block };

/** Of 267. Heights are estimated, and each print engine sets type a little differently. */
const PAGE_MM = 258;
/** A quote of a few lines fits one page with a small drawing. A longer one has room for a large one on its second. */
const DRAWINGS = { small: { width: 680, height: 225, mm: 64 }, large: { width: 680, height: 380, mm: 105 } };
const FEW_LINES = 6;
/** A longer name would be cut short in the drawing, so it stands only in the list under it, as stones and extra work do. */
const LETTERS_IN_DRAWING = 14;
const LOGO_MM = { width: 45, height: 22 };

/** The height of a text that wraps. */
function textMm(text: string, points: number, widthMm: number): number {
  const size = (points * 25.4) / 72;
  return wrapText(text, { size, tone: 'text' }, widthMm).length * size * 1.3;
}

const together = (...blocks: Block[]): Block => ({
  body: html`${blocks.map(({ body }) => body)}`,
  mm: sum(blocks, ({ mm }) => mm),
  header: blocks.at(0)?.header,
});

const stacked = (...lines: (string | undefined)[]): string => lines.filter(Boolean).join('\n');
const caption = (text: string): Block => ({ body: html`<p class="caption section">${text}</p>`, mm: 10 });

function letterhead({ company }: Heading, title: string, quote?: Quote, png?: Uint8Array): Block {
  const { companyName, companyAddress, companyPhone, taxNumber, logo } = company;
  const details = stacked(companyAddress, companyPhone, taxNumber && `Tax number ${taxNumber}`);
  const dates = quote
    ? stacked(writeDay(quote.savedAt), `Valid until ${writeDay(quote.validUntil)}`)
    : 'Not saved';
  const scale = logo ? Math.min(LOGO_MM.width / logo.widthPx, LOGO_MM.height / logo.heightPx) : 0;
  // Inline, since iOS prints no image from a file.
  const picture =
    logo &&
    png &&
    html`<img
      alt=""
      style="width: ${(logo.widthPx * scale).toFixed(1)}mm; height: ${(logo.heightPx * scale).toFixed(1)}mm"
      src="data:image/png;base64,${fromByteArray(png)}"
    />`;
  const width = picture ? 62 : 110;
  return {
    mm:
      5 + Math.max(picture ? LOGO_MM.height : 17, textMm(companyName, 16, width) + textMm(details, 9, width)),
    body: html`<div class="head">
      ${picture}
      <div class="company">
        <p class="serif">${oneLine(companyName)}</p>
        <p class="soft">${details}</p>
      </div>
      <div class="number">
        <p class="serif">${title}</p>
        <p class="soft">${dates}</p>
      </div>
    </div>`,
  };
}

/** Side by side: a caption, a name and its details each. */
function columns(kind: string, cells: [string, string, string?][]): Block {
  const width = 180 / cells.length - 6;
  const heights = cells.map(
    ([title, name, details = '']) =>
      textMm(title, 10, width) + textMm(name, 13, width) + textMm(details, 9, width),
  );
  const cell = ([title, name, details]: [string, string, string?]): Html =>
    html`<div>
      <p class="caption">${title}</p>
      <p class="serif">${oneLine(name)}</p>
      <p class="soft">${details}</p>
    </div>`;
  return { mm: 6 + Math.max(...heights), body: html`<div class="columns ${kind}">${cells.map(cell)}</div>` };
}

function lineRows({ lines, currency, hideUnitPrices }: PricedQuote): Block[] {
  const header = {
    mm: 9,
    body: html`<div class="line caption">
      <p>Work</p>
      <p>Quantity</p>
      ${
        !hideUnitPrices &&
        html`<p>Unit price</p>
          <p>Total ${currency}</p>`
      }
    </div>`,
  };
  // A line's total would give its unit price away.
  const prices = ({ unitPrice = '0', total, lacks }: PricedLine): Html =>
    html`<p>${lacks ? 'not priced' : writeAmount(unitPrice, currency)}</p>
      <p class="serif">${lacks ? '–' : writeAmount(total, currency)}</p>`;
  const width = hideUnitPrices ? 145 : 90;
  const rows = lines.map((line) => {
    const note = (hideUnitPrices && line.lacks ? 'Not priced' : noteOf(line)) ?? '';
    return {
      header,
      mm: 1.9 + textMm(line.description, 11, width) + textMm(note, 9, width),
      body: html`<div class="line item">
        <p class="serif">${line.description}${note && html`<span class="soft">${note}</span>`}</p>
        <p>${line.lacks === 'count' ? '–' : writeLineQuantity(line, line.quantity)}</p>
        ${!hideUnitPrices && prices(line)}
      </div>`,
    };
  });
  return [header, ...rows];
}

function totals(priced: PricedQuote): Block {
  const { above, below } = sumRows(priced);
  const row = ({ name, amount }: SumRow): Html =>
    html`<div class="line">
      <p>${name}</p>
      <p class="serif">${amount}</p>
    </div>`;
  const remark = priced.unpriced.length > 0 ? 'Work that is not priced is not in this total.' : '';
  return {
    mm: 15 + 5.8 * (above.length + below.length) + textMm(remark, 9, 90),
    body: html`<div class="totals">
      ${above.map(row)}
      <div class="line total">
        <p class="caption">Total</p>
        <p class="serif">${writeMoney(priced.total, priced.currency)}</p>
      </div>
      ${below.map(row)}
      <p class="soft">${remark}</p>
    </div>`,
  };
}

function alternatives(priced: PricedQuote, material = 'As quoted'): Block[] {
  const printed = priced.alternatives.filter(({ flaws }) => flaws.length === 0);
  const cells = [{ material, total: priced.total }, ...printed].map((each): [string, string] => [
    each.material,
    writeMoney(each.total, priced.currency),
  ]);
  return printed.length > 0
    ? [together(caption('The same job in other materials, with tax'), columns('alternatives', cells))]
    : [];
}

function contents(pieces: CutPiece[], { pieceNames }: Heading, size: keyof typeof DRAWINGS): Block[] {
  const frame = DRAWINGS[size];
  const nameOf = ({ piece }: CutPiece): string => pieceNames[piece.id] ?? piece.name;
  const drawn = pieces.map((cut) => {
    const name = nameOf(cut).length > LETTERS_IN_DRAWING || pieces.length > 4 ? '' : nameOf(cut);
    return { ...cut, stone: pieces[0].stone, piece: { ...cut.piece, name, extras: undefined } };
  });
  const drawing = {
    mm: frame.mm,
    body: html`<div class="drawing">${toSvg(overviewFigure(drawn, frame), frame)}</div>`,
  };
  const rows = pieces.map((cut) => {
    const { numbers, name, words } = included(cut, nameOf(cut));
    return {
      mm: 2.4 + Math.max(textMm(name, 11, 34), textMm(words, 9, 121)),
      body: html`<div class="piece">
        <p class="soft">${numbers}</p>
        <p class="serif">${name}</p>
        <p class="soft">${words}</p>
      </div>`,
    };
  });
  return [together(caption('What is included'), drawing), ...rows];
}

function terms({ company }: Heading): Block[] {
  if (!company.terms) return [];
  const [first, ...rest] = company.terms.split('\n').map((line) => ({
    mm: textMm(line || '.', 9, 180),
    body: html`<p class="soft term" dir="auto">${line}</p>`,
  }));
  return [together(caption('Terms'), first), ...rest];
}

/** It repeats what is signed for, since it may stand on another page than the total. */
const signing = (what: string): Block => ({
  mm: 31,
  body: html`<p class="accepting">I accept ${what}, with the sizes shown.</p>
    <div class="signing caption">
      <p>Place and date</p>
      <p>Accepted by the client: signature</p>
    </div>`,
});

/** The pages are broken here, so that each has its heading and every print engine gives the same ones. */
function paginate(blocks: Block[], headingMm: number): Html[][] {
  const pages: Html[][] = [[]];
  let room = PAGE_MM;
  for (const { body, mm, header } of blocks) {
    if (mm > room && pages[pages.length - 1].length > 0) {
      pages.push(header ? [header.body] : []);
      room = PAGE_MM - headingMm - (header?.mm ?? 0);
    }
    pages[pages.length - 1].push(html`<div class="whole">${body}</div>`);
    room -= mm;
  }
  return pages;
}

/** A saved quote has the names, logo and terms that it was saved with. */
export const printedHeading = ({ project, client, settings }: Parties, { standing }: PricedQuote): Heading =>
  (standing === 'saved' ? savedHeading : headingOf)(project, client, settings);

/**
 * Throws if a piece is at fault. A quote that is not saved as it stands prints as a draft, and neither that nor a
 * `preview` has a number. `logo` is the PNG that its heading names.
 */
export function quoteDocument(
  parties: Parties,
  priced: PricedQuote,
  { logo, preview }: { logo?: Uint8Array; preview?: boolean } = {},
): PrintJob {
  const { project } = parties;
  requireSound(project);
  const quote = priced.standing === 'saved' ? project.quote : undefined;
  const number = quote && !preview && quoteName(quote);
  const title = number ? `Quote ${number}` : quote ? 'Quote preview' : 'Draft quote';
  const heading = printedHeading(parties, priced);
  const { client } = heading;
  const [stone = '', ...otherStones] = byStone(partsOf(project)).map((group) => describeStone(group.stone));
  const lines = lineRows(priced);
  const names = [client.name, heading.title].map((name) => isolated(oneLine(name))).join(' · ');

  const pages = paginate(
    [
      letterhead(heading, title, quote, logo),
      columns('parties', [
        ['Client', client.name, stacked(client.company, client.phone, client.email)],
        ['Project', heading.title, heading.siteAddress],
        [
          'Stone',
          stone,
          otherStones.length > 3 ? `and ${otherStones.length} others` : stacked(...otherStones),
        ],
      ]),
      ...lines.slice(0, -1),
      // The totals never stand alone.
      together(...lines.slice(-1), totals(priced)),
      ...alternatives(priced, project.material),
      ...contents(cutList(project), heading, priced.lines.length > FEW_LINES ? 'large' : 'small'),
      ...terms(heading),
      signing(
        `${number ? `quote ${number}` : 'this quote'} for ${writeMoney(priced.total, priced.currency)}`,
      ),
    ],
    3 + textMm(names, 12, 110),
  );
  const runningHead = (page: number): Html =>
    html`<div class="running">
      <p class="name serif">${names}</p>
      <p class="caption">${title} · page ${page} of ${pages.length}</p>
    </div>`;
  const leaves = pages.map(
    (page, index) => html`<div class="leaf">${index > 0 && runningHead(index + 1)}${page}</div>`,
  );
  return a4Document({ title, css: QUOTE_CSS, body: html`${leaves}` });
}
