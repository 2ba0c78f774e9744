import { heightOf, widthOf } from '@/lib/geometry/box';
import { sum } from '@/lib/geometry/loop';
import { lengthOf } from '@/lib/geometry/span';
import { parseJob } from '@/testing/job-file';
import { startJobStore } from '@/testing/job-store';
import { JOB_NAMES, must, readJob } from '@/testing/jobs';

import { blockage, partsOf } from './cut-list';
import { byStone } from './part';

const near = (figures: number[]) => figures.map((figure) => expect.closeTo(figure, 1));
const bySize = (a: number[], b: number[]) => a[0] - b[0] || a[1] - b[1];

test.each(JOB_NAMES)('%s gives its parts, splashes and stones, or is blocked by name', async (name) => {
  const job = must(parseJob(readJob(name)));
  const [wanted, project] = [job.expect, (await startJobStore(job)).project()];
  if (wanted.refusedNaming) return expect(blockage(project)).toContain(wanted.refusedNaming);
  expect(blockage(project)).toBeUndefined();
  const all = partsOf(project);
  if (wanted.distancesMm)
    return expect(all[0].edges.map(lengthOf)).toEqual(expect.arrayContaining(near(wanted.distancesMm)));

  const [parts, splashes] = [false, true].map((splash) =>
    all.filter(({ role }) => (role === 'splash') === splash),
  );
  expect(
    parts.map(({ edges, box, cutouts }) => [
      widthOf(box),
      heightOf(box),
      sum(edges, lengthOf),
      cutouts.length,
    ]),
  ).toEqual(
    wanted.parts.map(([{ box, perimeter }, ...cutouts]) => near([box[2], box[3], perimeter, cutouts.length])),
  );
  expect(
    splashes
      .map(({ box, cutouts }) => [widthOf(box), heightOf(box), ...cutouts.map(({ centre }) => centre.x)])
      .sort(bySize),
  ).toEqual(
    wanted.splashes
      .sort(bySize)
      .map(([length, height, sockets = []]) =>
        near([length, height, ...sockets.map((box) => (box[0] + box[2]) / 2)]),
      ),
  );
  expect(byStone(all).map((group) => group.parts.length)).toEqual(
    (wanted.stones ?? [wanted]).map((stone) => stone.parts.length + stone.splashes.length),
  );
});

test('a job with a field that is not known is refused by that name', () => {
  const job = readJob('core-rectangle');
  const pieces = [{ ...job.pieces[0], sides: { 0: { edge: 'polished', bevelMm: 3 } } }];
  expect(parseJob({ ...job, pieces })).toEqual({ ok: false, reason: expect.stringContaining('bevelMm') });
});

test('a job with two equal prices and no names for them is entered, and its line asks which', async () => {
  const job = { ...readJob('core-rectangle'), priceList: [{ appliesTo: 'area', price: '210' }] };
  expect((await startJobStore(job)).priced().unpriced).toMatchObject([
    { appliesTo: 'area', lacks: 'choice' },
  ]);
});
