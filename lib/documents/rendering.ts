import type { Scene } from '@/lib/figure/core/marks';
import { grown } from '@/lib/figure/core/screen-spans';
import { joined } from '@/lib/figure/labels/wording';
import { overviewFigure } from '@/lib/figure/sheet/overview';
import { FOOT_HEIGHT, sheetFrame, type TitleCell } from '@/lib/figure/sheet/sheet-frame';
import type { Client } from '@/lib/model/client';
import type { Project } from '@/lib/model/project';
import { cutList } from '@/lib/parts/cut-list';
import { areaOf } from '@/lib/parts/take-off';
import { counted } from '@/lib/units/count';

import { writeDay } from './dates';
import { requireSound } from './dxf';

const [LEAST_WIDTH, MOST_WIDTH] = [1024, 2048];
/** The width wanted for each piece along one side of a square of them. */
const WIDTH_PER_PIECE = 340;

/** The title block's cells that every drawing of a job shares. */
export const jobCells = (project: Project, client: Client, date: Date): TitleCell[] => [
  { caption: 'Client', text: client.name, share: 0.9 },
  { caption: 'Project', text: project.title, share: 1.15 },
  { caption: `Material · ${project.thicknessMm} mm`, text: project.material || 'Not given', share: 0.9 },
  { caption: 'mm · seen from above', text: writeDay(date), share: 0.95 },
];

/** The whole job at one scale. A larger job gets a larger frame, so its lettering is smaller in the PNG. */
export function renderingScene(project: Project, client: Client, date: Date): Scene {
  requireSound(project);
  const pieces = cutList(project);
  const wanted = Math.round(WIDTH_PER_PIECE * Math.sqrt(pieces.length));
  const width = Math.max(LEAST_WIDTH, Math.min(MOST_WIDTH, wanted));
  const frame = { width, height: Math.round(width / Math.SQRT2) };
  const room = grown({ minX: 0, minY: 0, maxX: width, maxY: frame.height - FOOT_HEIGHT }, -12);
  const parts = pieces.flatMap((piece) => piece.parts);
  const remark = joined(' · ', 'Finished sizes', counted(parts.length, 'part'), `${areaOf(parts)} m²`);
  return {
    frame,
    marks: [
      ...overviewFigure(pieces, frame, room),
      ...sheetFrame(frame, jobCells(project, client, date), remark),
    ],
  };
}
