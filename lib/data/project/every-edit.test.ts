import { array, assert, asyncProperty, boolean, constantFrom, oneof } from 'fast-check';

import { wordFinding } from '@/lib/drawing/checks/findings';
import { distance } from '@/lib/geometry/point';
import { pointAt } from '@/lib/geometry/span';
import { cutPiece, type CutPiece } from '@/lib/parts/cut-piece';
import { startJobStore } from '@/testing/job-store';
import { must, readJob } from '@/testing/jobs';
import { missesInDxf } from '@/testing/measure-dxf';
import { anyThrow, editFor } from '@/testing/random-pieces';
import { unannounced } from '@/testing/unannounced';

import { addPiece, duplicatePiece, editPiece } from './pieces';
import { undoOrRedo } from './undo';

const anyStep = oneof(
  { weight: 12, arbitrary: anyThrow() },
  // The edits that move other things need such things to be there.
  {
    weight: 6,
    arbitrary: anyThrow(['length', 'angle', 'notch', 'cutout', 'tap', 'seam', 'split', 'allowance']),
  },
  { weight: 2, arbitrary: constantFrom({ kind: 'undo' }, { kind: 'copy' }) },
);

/** The same for a shape wherever it lies and whichever its hand. */
function shapeOf({ edges, cutouts, seams }: CutPiece) {
  const points = [...edges, ...seams, ...cutouts.flatMap(({ loop }) => loop)].map((span) =>
    pointAt(span, 0.5),
  );
  const middle = { x: 0, y: 0 };
  for (const { x, y } of points)
    Object.assign(middle, { x: middle.x + x / points.length, y: middle.y + y / points.length });
  return points.map((point) => distance(point, middle)).sort((a, b) => a - b);
}

function reshaped(before: CutPiece, after: CutPiece) {
  if (before.faults.length > 0) return [];
  if (after.faults.length > 0) return after.faults.map(wordFinding);
  const [was, now] = [shapeOf(before), shapeOf(after)];
  return was.length === now.length && was.every((mm, at) => Math.abs(mm - now[at]) < 0.05)
    ? []
    : ['another shape'];
}

test('after any edits, the DXF of a piece with no fault holds every entry, and nothing has moved unannounced', async () => {
  const { dispatch, projectId, project, amend } = await startJobStore(readJob('core-rectangle'));
  const current = () => cutPiece(project().pieces.at(-1), project());
  let [sequences, measured] = [0, 0];
  await assert(
    asyncProperty(
      constantFrom('rectangle', 'l-shape', 'u-shape', 'circle', 'polygon'),
      array(anyStep, { maxLength: 16, size: 'max' }),
      boolean(),
      async (template, steps, undoesFaults) => {
        amend({ pieces: [] });
        must(dispatch(addPiece(projectId, template)));
        sequences++;
        const earlier = [];
        const undo = () => {
          if (earlier.length === 0) return;
          must(dispatch(undoOrRedo(projectId, 'undo')));
          expect(current().piece).toEqual(earlier.pop());
        };
        for (const step of steps) {
          const before = current();
          if (step.kind === 'undo') {
            undo();
            continue;
          }
          dispatch(
            step.kind === 'copy'
              ? duplicatePiece(projectId, before.piece.id, 1)
              : editPiece(projectId, before.piece.id, editFor(step)),
          );
          const after = current();
          if (after.piece === before.piece) continue;
          earlier.push(before.piece);
          const sound = after.faults.length === 0;
          measured += Number(sound);
          expect([
            ...(sound ? missesInDxf(after) : []),
            // The audit would make a fault of a wrong size, and so hide its cause from this test. Only a depth can be missed honestly.
            ...after.faults
              .filter(({ kind, figure }) => kind === 'missed-size' && figure !== 'run depth')
              .map(wordFinding),
            ...(step.kind === 'copy' ? [] : unannounced(step.kind, before, after)),
            ...(['copy', 'mirror', 'turn'].includes(step.kind) ? reshaped(before, after) : []),
          ]).toEqual([]);
          if (undoesFaults && !sound) undo();
        }
      },
    ),
  );
  expect(measured).toBeGreaterThan(2 * sequences);
}, 7_200_000);
