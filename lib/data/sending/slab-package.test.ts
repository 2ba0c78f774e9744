import { strFromU8 } from 'fflate';

import { partsOf } from '@/lib/parts/cut-list';
import { must } from '@/testing/jobs';
import { readDxf } from '@/testing/read-dxf';
import { startSendJob } from '@/testing/send-job';

import { addSlab, calibrateSlab, placePart } from '../project/slabs';
import { saveSketch } from '../sketch/sketches';
import { startSketch } from '../sketch/sketching';

const CALIBRATION = {
  corner1: { x: 100, y: 100 },
  corner2: { x: 1700, y: 1300 },
  widthMm: 3200,
  heightMm: 2400,
};

/** The worktop lies on the second of two slabs. */
async function laidOut(slabX: number) {
  const job = await startSendJob();
  const { dispatch, projectId, project } = job;
  await dispatch(addSlab(projectId, 'library'));
  const slab = must(await dispatch(addSlab(projectId, 'library')))!;
  must(dispatch(calibrateSlab(slab, CALIBRATION)));
  must(
    dispatch(placePart(partsOf(project())[0], { slabPhotoId: slab.id, slabX, slabY: 1200, rotationDeg: 0 })),
  );
  return { ...job, slab };
}

test('a slab with parts on it goes as a DXF and a picture, beside a sketch', async () => {
  const { send, asked, history, stored, sending, slab, dispatch, projectId } = await laidOut(1600);
  const sketch = must(await dispatch(startSketch('library')))!;
  must(dispatch(saveSketch({ ...sketch, projectId })));
  must(await send({ items: ['slab-dxf', 'slab-png', 'sketches'] }));
  const [{ files }] = await history();
  expect([asked, sending.mailed[0].attachments.map((uri) => uri.split('_').pop())]).toEqual([
    ['layout'],
    ['Slab-2-rev-1-mm.dxf', 'Slab-2-rev-1.png', 'Sketch-1.png'],
  ]);
  expect(Object.keys(readDxf(strFromU8(await stored.files.read(files[0].uri))))).toEqual([
    'SLAB',
    'P01_WORKTOP',
  ]);
  expect(sending.captured.map(({ photo }) => photo?.path)).toEqual([slab.photoUri, sketch.photoUri]);
});

test.each(['slab-dxf', 'slab-png'] as const)('%s asks first when a part leaves the slab', async (item) => {
  const { send, asked, sending } = await laidOut(2500);
  expect([must(await send({ items: [item] }, 'layout')), sending.mailed]).toEqual([false, []]);
  expect(must(await send({ items: ['dxf'] }, 'layout'))).toBe(true);
  expect(must(await send({ items: [item] }))).toBe(true);
  expect(asked).toEqual(['layout', 'layout']);
});
