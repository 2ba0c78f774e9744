import { cutoutText, listedSizeText } from '@/lib/figure/labels/wording';
import type { HistoryEntry, Recipient } from '@/lib/model/history';
import type { Project } from '@/lib/model/project';
import type { Quote } from '@/lib/model/quote';
import { partsOf } from '@/lib/parts/cut-list';
import { byStone, type Part } from '@/lib/parts/part';
import { writeStone } from '@/lib/parts/stone';
import { areaOf } from '@/lib/parts/take-off';
import { quoteName } from '@/lib/quote/price-quote';
import { writeMoney } from '@/lib/units/money-display';
import { oneLine } from '@/lib/units/text';

import { writeDay, writeMoment } from './dates';
import { partLayers, SPLASH_LAYER } from './dxf';
import type { Edition } from './edition';
import { clipped, type Parties } from './letterhead';
import { edgeWorkOf } from './sheets/edge-work';

export type MailText = { subject: string; body: string };

/** What goes with the message. */
type Enclosures = {
  recipient: Recipient;
  fileNames: readonly string[];
  /** Of the drawings, if any are attached. */
  edition?: Edition;
  quote?: Quote;
  /** What this recipient had before. */
  earlierDrawing?: HistoryEntry;
  earlierQuote?: HistoryEntry;
  /** Loose images carry no captions of their own. */
  loosePhotos: boolean;
};

type Line = string | false | undefined;

const DXF_NOTES = [
  'DXF',
  'R12, millimetres, face up, finished sizes with no allowance for the blade.',
  `A file for each stone, and a layer for each part with its cut-outs. Back splashes are on ${SPLASH_LAYER}.`,
  'Red (colour 1) is a 45° mitre, green (colour 3) a polished edge.',
];

const labelled = (label: string, text?: string): Line => text && `${label}: ${oneLine(text)}`;

function drawingLines({ edition, earlierDrawing }: Enclosures): Line[] {
  if (!edition) return [];
  const { revision, date, replaces } = edition;
  const heading = `Drawing revision ${revision} of ${writeDay(date)}.`;
  if (!replaces)
    return [heading, earlierDrawing && `It replaces the drawings sent on ${writeDay(earlierDrawing.at)}.`];
  const changes = [
    labelled('Changed', replaces.changed.join(', ')),
    labelled('New', replaces.added.join(', ')),
    labelled(`Removed (numbered as in revision ${replaces.revision})`, replaces.removed.join(', ')),
    labelled('Renumbered', replaces.renumbered.join(', ')),
  ];
  return [
    heading,
    `It replaces revision ${replaces.revision}.`,
    ...(changes.some(Boolean) ? changes : ['No part has changed.']),
  ];
}

/** An entry with no revision may have held this very quote. */
function replacedQuote({ quote, earlierQuote: earlier }: Enclosures): Line {
  if (earlier?.quote) return `quote ${quoteName(earlier.quote)}`;
  return earlier && quote && earlier.at < quote.savedAt && `the quote sent on ${writeDay(earlier.at)}`;
}

function quoteLines(enclosures: Enclosures): Line[] {
  const [{ quote }, replaced] = [enclosures, replacedQuote(enclosures)];
  return [
    quote &&
      `Quote ${quoteName(quote)}: ${writeMoney(quote.total, quote.currency)} with tax, valid until ${writeDay(quote.validUntil)}.`,
    replaced && `It replaces ${replaced}.`,
  ];
}

const partLines = (part: Part, withLayer: boolean): Line[] => [
  `${part.number} ${oneLine(part.name)}: ${listedSizeText(part)}${part.role === 'splash' ? '' : `, ${areaOf([part])} m²`}`,
  ...[
    labelled('Edges', edgeWorkOf(part).join('; ') || 'plain'),
    labelled('Cut-outs', part.cutouts.map(cutoutText).join(', ')),
    ...part.remarks,
    withLayer && labelled('Layer', partLayers([part])[0].name),
  ].map((line) => line && `  ${line}`),
];

const cutListParagraphs = (project: Project, withLayers: boolean): Line[][] => [
  ...byStone(partsOf(project)).map(({ stone, parts }) => [
    `CUT LIST: ${writeStone(stone)} (finished sizes in mm)`,
    ...parts.flatMap((part) => partLines(part, withLayers)),
  ]),
  project.pieces.map(({ name, note }) => labelled(`Note on ${oneLine(name)}`, note)),
];

function stoneLines(project: Project): Line[] {
  const stones = byStone(partsOf(project)).map(({ stone }) => stone);
  if (stones.length > 1) return [labelled('Stones', stones.map(writeStone).join(', '))];
  const { material, thicknessMm } = stones.at(0) ?? project;
  return [labelled('Material', material || 'not stated'), `Thickness: ${thicknessMm} mm`];
}

const photoLines = ({ photos }: Project): Line[] => [
  'PHOTOS',
  ...photos.map(({ caption, takenAt }, index) =>
    oneLine(`${index + 1}. ${caption ?? ''} (${writeMoment(takenAt)})`),
  ),
];

function subjectOf({ project, client }: Parties, { edition, quote, recipient }: Enclosures): string {
  const replacing = edition?.replaces ? ` (replaces ${edition.replaces.revision})` : '';
  const papers = [
    edition && `Drawing revision ${edition.revision}${replacing}`,
    quote && `Quote ${quoteName(quote)}`,
  ];
  const lead = (recipient === 'client' ? papers.reverse() : papers).filter(Boolean).join(', ');
  return `${lead && `${lead}: `}${clipped(client.name, 60)} – ${clipped(project.title, 80)}`;
}

export function mailText(parties: Parties, enclosures: Enclosures): MailText {
  const { project, client, settings } = parties;
  const { recipient, fileNames, edition, loosePhotos } = enclosures;
  const forShop = recipient === 'production';
  const withDxf = fileNames.some((name) => name.endsWith('.dxf'));
  const paragraphs: (Line[] | false)[] = [
    !forShop && [`Dear ${oneLine(client.name)},`],
    !forShop && ['Please find the papers for your project attached.'],
    drawingLines(enclosures),
    quoteLines(enclosures),
    [
      forShop && labelled('Client', client.name),
      labelled('Project', project.title),
      labelled('Site', project.siteAddress?.replace(/[\s,]*\n/g, ', ')),
      ...stoneLines(project),
    ],
    // Sizes to cut from go only under a revision's number.
    ...(forShop && edition ? cutListParagraphs(project, withDxf) : []),
    forShop && withDxf && DXF_NOTES,
    loosePhotos && photoLines(project),
    ['ATTACHMENTS', ...fileNames],
    [oneLine(settings.companyName), oneLine(settings.companyPhone)],
  ];
  return {
    subject: subjectOf(parties, enclosures),
    body: paragraphs
      .map((lines) => (lines || []).filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n'),
  };
}
