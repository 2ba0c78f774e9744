import type { CutEdge } from '@/lib/drawing/shapes';
import { cutoutSizeText, overallText } from '@/lib/figure/labels/wording';
import { sum } from '@/lib/geometry/loop';
import { lengthOf } from '@/lib/geometry/span';
import type { Recipient } from '@/lib/model/delivery';
import type { Project } from '@/lib/model/project';
import type { Quote } from '@/lib/model/quote';
import { blockage, cutList } from '@/lib/parts/cut-list';
import { splashesOf, topsOf, type CutPiece } from '@/lib/parts/cut-piece';
import type { PartCutout } from '@/lib/parts/part';
import { areaOf } from '@/lib/parts/take-off';
import { quoteName } from '@/lib/quote/price-quote';
import { writeMm } from '@/lib/units/length';
import { writeMoney } from '@/lib/units/money-display';
import { oneLine } from '@/lib/units/text';

import { writeDay, writeMoment } from './dates';
import { layerName, SPLASH_LAYER } from './dxf';
import { clipped, type Parties } from './letterhead';

export type MailText = { subject: string; body: string };

/** What goes with the message. */
export type Enclosures = {
  recipient: Recipient;
  fileNames: readonly string[];
  quote?: Quote;
  /** Loose images carry no captions of their own. */
  loosePhotos: boolean;
};

type Line = string | false | undefined;

const EDGE_WORK: [string, (edge: CutEdge) => boolean][] = [
  ['polished', ({ finish }) => finish === 'polished'],
  ['45° mitre', ({ finish }) => finish === 'mitre45'],
  ['seam', ({ origin }) => origin.kind === 'seam'],
];

const DXF_NOTES = [
  'DXF',
  'R12, millimetres, seen from above, finished sizes with no allowance for the blade.',
  `A layer for each part, with its cut-outs. Back splashes are on ${SPLASH_LAYER}.`,
  'Red (colour 1) is a 45° mitre, green (colour 3) a polished edge.',
];

const labelled = (label: string, text?: string): Line => text && `${label}: ${oneLine(text)}`;
const indented = (lines: Line[]): Line[] => lines.map((line) => line && `  ${line}`);

const cutoutText = ({ name, cutout }: PartCutout): string => `${name} ${cutoutSizeText(cutout)}`;

const edgeWork = (edges: readonly CutEdge[]): string =>
  EDGE_WORK.filter(([, has]) => edges.some(has))
    .map(([name, has]) => `${name} ${writeMm(sum(edges.filter(has), lengthOf))}`)
    .join(', ') || 'plain';

const pieceLines = (cut: CutPiece, withLayers: boolean): Line[] => [
  ...topsOf(cut).flatMap((part) => [
    `${part.number} ${oneLine(part.name)}: ${overallText(part)}, ${areaOf([part])} m²`,
    ...indented([
      labelled('Edges', edgeWork(part.edges)),
      labelled('Cut-outs', part.cutouts.map(cutoutText).join(', ')),
      withLayers && labelled('Layer', layerName(part)),
    ]),
  ]),
  ...indented([
    ...splashesOf(cut).map(
      ({ number, side, box }) => `${number} back splash on side ${side?.letter}: ${overallText({ box })}`,
    ),
    labelled('Note', cut.piece.note),
  ]),
];

const photoLines = ({ photos }: Project): Line[] => [
  'PHOTOS',
  ...photos.map(({ caption, takenAt }, index) =>
    oneLine(`${index + 1}. ${caption ?? ''} (${writeMoment(takenAt)})`),
  ),
];

export function mailText({ project, client, settings }: Parties, enclosures: Enclosures): MailText {
  const { recipient, fileNames, quote, loosePhotos } = enclosures;
  const forShop = recipient === 'production';
  const withDxf = fileNames.some((name) => name.endsWith('.dxf'));
  const about = `${clipped(client.name, 60)} – ${clipped(project.title, 80)}`;
  const paragraphs: (Line[] | false | undefined)[] = [
    recipient === 'client' && [
      `Dear ${oneLine(client.name)},`,
      'please find the papers for your project attached.',
    ],
    [
      forShop && labelled('Client', client.name),
      labelled('Project', project.title),
      labelled('Site', project.siteAddress?.replace(/[\s,]*\n/g, ', ')),
      labelled('Material', project.material || 'not stated'),
      `Thickness: ${project.thicknessMm} mm`,
      quote &&
        `Quote ${quoteName(quote)}: ${writeMoney(quote.total, quote.currency)} with tax, valid until ${writeDay(quote.validUntil)}`,
    ],
    forShop &&
      !blockage(project) && [
        'CUT LIST (finished sizes in mm)',
        ...cutList(project).flatMap((piece) => pieceLines(piece, withDxf)),
      ],
    forShop && withDxf && DXF_NOTES,
    loosePhotos && photoLines(project),
    ['ATTACHMENTS', ...fileNames],
    [oneLine(settings.companyName), oneLine(settings.companyPhone)],
  ];
  return {
    subject: recipient === 'client' && quote ? `Quote ${quoteName(quote)}: ${about}` : about,
    body: paragraphs
      .map((lines) => (lines || []).filter(Boolean).join('\n'))
      .filter(Boolean)
      .join('\n\n'),
  };
}
