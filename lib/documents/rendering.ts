import type { Scene } from '@/lib/figure/core/marks';
import { grown } from '@/lib/figure/core/screen-spans';
import { totalsText } from '@/lib/figure/labels/wording';
import { elevationsOf } from '@/lib/figure/sheet/elevation';
import { overviewFigure } from '@/lib/figure/sheet/overview';
import { FOOT_HEIGHT, sheetFrame } from '@/lib/figure/sheet/sheet-frame';
import { heightOf } from '@/lib/geometry/box';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';
import { cutList } from '@/lib/parts/cut-list';
import { joined } from '@/lib/units/text';

import { requireSound } from './dxf';
import type { Edition } from './edition';
import { jobCells } from './sheets/title-cells';

const [LEAST_WIDTH, MOST_WIDTH] = [1024, 2048];
/** The width wanted for each piece along one side of a square of them. */
const WIDTH_PER_PIECE = 340;
/** A plain splash or apron lower than this shows well enough on its piece. */
const STRIP_MM = 300;

/** The whole job at one scale. A larger job gets a larger frame, so its lettering is smaller in the PNG. */
export function renderingScene(project: Project, client: Client, edition: Edition): Scene {
  requireSound(project);
  const pieces = cutList(project);
  const elevations = pieces
    .flatMap(elevationsOf)
    .filter(({ sections }) =>
      sections.some(({ cutouts, box }) => cutouts.length > 0 || heightOf(box) >= STRIP_MM),
    );
  const wanted = Math.round(WIDTH_PER_PIECE * Math.sqrt(pieces.length + elevations.length));
  const width = Math.max(LEAST_WIDTH, Math.min(MOST_WIDTH, wanted));
  const frame = { width, height: Math.round(width / Math.SQRT2) };
  const bounds = grown({ minX: 0, minY: 0, maxX: width, maxY: frame.height - FOOT_HEIGHT }, -12);
  const parts = pieces.flatMap((piece) => piece.parts);
  const remark = joined(' · ', 'Finished sizes in mm', totalsText(parts));
  return {
    frame,
    marks: [
      ...overviewFigure(pieces, frame, bounds, elevations),
      ...sheetFrame(frame, jobCells(project, client, edition, parts, 'Rendering'), remark),
    ],
  };
}
