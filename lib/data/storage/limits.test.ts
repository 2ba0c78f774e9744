import { editPiece } from '@/lib/data/project/pieces';
import { setEdge } from '@/lib/drawing/edits/finishes';
import { setQuantity } from '@/lib/drawing/edits/piece-work';
import { startJobStore } from '@/testing/job-store';
import { readJob } from '@/testing/jobs';

test('quantities add at most 500 parts, whichever edit would add the next', async () => {
  const job = readJob('core-rectangle');
  const pieces = [99, 99, 99, 99, 99, 11].map((quantity) => ({ ...job.pieces[0], quantity }));
  const { dispatch, project, projectId } = await startJobStore({ ...job, pieces });
  const before = project();
  const { id, segments } = before.pieces[5];
  const reasonFor = (edit) => dispatch(editPiece(projectId, id, edit)).reason;
  expect(reasonFor(setQuantity(12))).toContain('500 parts');
  expect(reasonFor(setEdge(segments[0].id, 'backsplash', 100))).toContain('500 parts');
  for (const count of [0, 1.5, 100, NaN]) expect(reasonFor(setQuantity(count))).toContain('between 1 and 99');
  expect(project()).toBe(before);
});
