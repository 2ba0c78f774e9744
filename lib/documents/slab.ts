import type { Mark, Scene, TextStyle } from '@/lib/figure/core/marks';
import { boxOnScreen } from '@/lib/figure/core/screen-spans';
import { textLine } from '@/lib/figure/core/text-fit';
import { fitViewport } from '@/lib/figure/core/viewport';
import { slabFigure } from '@/lib/figure/slab';
import { boxOf, heightOf, widthOf } from '@/lib/geometry/box';
import { rectangleOf } from '@/lib/geometry/loop';
import type { Project } from '@/lib/model/project';
import { isCalibrated, type CalibratedSlab } from '@/lib/model/slab';
import { partsOf } from '@/lib/parts/cut-list';
import { writeStone } from '@/lib/parts/stone';
import { photoExtent } from '@/lib/slab/calibration';
import { layoutOf, placementOf, slabName, slabStone, troublesOf } from '@/lib/slab/layout';
import { sizeText } from '@/lib/units/length';
import { joined } from '@/lib/units/text';

import { writeDay } from './dates';
import { partLayers, requireSound } from './dxf';
import { writeDxf } from './dxf-writer';
import type { Edition } from './edition';
import { revisionText } from './sheets/title-cells';

const SLAB_LAYER = { name: 'SLAB', colour: 8 };
const WIDTH = 1024;
const MARGIN = 20;
const FOOT = 58;
const REVISION_WIDTH = 180;
const MOST_NAMED = 6;
const TITLE: TextStyle = { size: 18, tone: 'text', face: 'serif' };
const DETAIL: TextStyle = { size: 12, tone: 'textSoft' };

/** The slabs that have something on them. */
export function laidOutSlabs(project: Project): CalibratedSlab[] {
  const used = new Set(partsOf(project).map((part) => placementOf(part)?.slabPhotoId));
  return project.slabPhotos.filter(isCalibrated).filter(({ id }) => used.has(id));
}

/** A line for each slab with a part that cannot be cut there and, once anything has been laid, one for the parts on none. */
export function layoutTroubles(project: Project): string {
  const [parts, slabs] = [partsOf(project), laidOutSlabs(project)];
  const clashes = slabs.map((slab) => {
    const troubles = troublesOf(layoutOf(parts, slab));
    return troubles && `${slabName(slab)}: ${troubles}`;
  });
  const started = project.pieces.some(({ placements }) => Object.keys(placements).length > 0);
  const unplaced = started ? parts.filter((part) => !placementOf(part)) : [];
  const named = unplaced
    .slice(0, MOST_NAMED)
    .map(({ number, name }) => `${number} ${name}`)
    .join(', ');
  const more = unplaced.length > MOST_NAMED && `${unplaced.length - MOST_NAMED} more`;
  return joined('\n', ...clashes, named && `Not on a slab: ${joined(' and ', named, more)}.`);
}

/** The slab's lower left corner is the origin. Throws if a piece is at fault. */
export function slabDxf(project: Project, slab: CalibratedSlab): string {
  requireSound(project);
  const outline = { ...SLAB_LAYER, spans: rectangleOf(slab.widthMm, slab.heightMm) };
  return writeDxf([outline, ...partLayers(layoutOf(partsOf(project), slab))]);
}

/** The parts on the slab's photo, over a line that names them or tells production what is wrong. */
export function slabScene(project: Project, slab: CalibratedSlab, edition: Edition): Scene {
  const layout = layoutOf(partsOf(project), slab);
  const shown = boxOf([...rectangleOf(slab.widthMm, slab.heightMm), ...layout.flatMap(({ edges }) => edges)]);
  const height = Math.round(
    Math.min(WIDTH - FOOT, ((WIDTH - 2 * MARGIN) * heightOf(shown)) / widthOf(shown) + 2 * MARGIN),
  );
  const view = fitViewport(shown, { width: WIDTH, height }, MARGIN);
  const stone = slabStone(slab, layout);
  const troubles = edition.audience === 'production' && troublesOf(layout);
  const write = (text: string, style: TextStyle, down: number): Mark =>
    textLine(text, style, MARGIN, height + down, WIDTH - 2 * MARGIN - REVISION_WIDTH);
  const names = layout.map(({ number, name }) => `${number} ${name}`);
  return {
    frame: { width: WIDTH, height: height + FOOT },
    photo: { path: slab.photoUri, box: boxOnScreen(view, photoExtent(slab)) },
    marks: [
      ...slabFigure(slab, layout, view),
      { kind: 'path', d: `M0 ${height}h${WIDTH}v${FOOT}H0Z`, fill: 'surface' },
      write(
        joined(
          ' · ',
          slabName(slab),
          sizeText(slab.widthMm, slab.heightMm),
          stone && writeStone(stone),
          project.title,
        ),
        TITLE,
        20,
      ),
      { ...textLine(revisionText(edition), TITLE, WIDTH - MARGIN, height + 20), anchor: 'end' },
      {
        ...textLine(`${writeDay(edition.date)} · Face up`, DETAIL, WIDTH - MARGIN, height + 42),
        anchor: 'end',
      },
      troubles ? write(troubles, { ...DETAIL, tone: 'fault' }, 42) : write(names.join(' · '), DETAIL, 42),
    ],
  };
}
