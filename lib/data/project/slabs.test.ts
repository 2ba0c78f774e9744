import { laidOutSlabs, layoutTroubles, slabDxf, slabScene } from '@/lib/documents/slab';
import { setPieceStone, setQuantity } from '@/lib/drawing/edits/piece-work';
import { addSeam } from '@/lib/drawing/edits/seams';
import { mirrorPiece, turnPiece } from '@/lib/drawing/edits/whole-piece';
import { boxOf } from '@/lib/geometry/box';
import type { CalibratedSlab } from '@/lib/model/slab';
import { cutList, partsOf } from '@/lib/parts/cut-list';
import { photoExtent, scaleDoubt, swappedSize, type CalibrationInput } from '@/lib/slab/calibration';
import { displacedParts, firstPlacement, layoutOf, slabName, partAt, troublesOf } from '@/lib/slab/layout';
import { fakeStorageDevices } from '@/testing/fake-storage';
import { must, readJob, rectangle } from '@/testing/jobs';
import { readDxf } from '@/testing/read-dxf';
import { textsOf } from '@/testing/read-marks';
import { replayPieces } from '@/testing/replay-pieces';
import { startTestStore } from '@/testing/test-store';

import { editPiece } from './pieces';
import { createProject } from './projects';
import { addSlab, calibrateSlab, deleteSlab, liftPart, placePart, setSlabStone } from './slabs';
import { saveClient } from '../library/clients';

const CALIBRATION: CalibrationInput = {
  corner1: { x: 1700, y: 100 },
  corner2: { x: 100, y: 1300 },
  widthMm: 3200,
  heightMm: 2400,
};

/** An L of 3000 × 2000 with two back splashes, and a slab to lay them on. */
async function projectWithSlab() {
  const devices = fakeStorageDevices();
  const { dispatch, getState } = await startTestStore(devices);
  const { id } = must(dispatch(createProject(must(dispatch(saveClient({ name: 'Rossi' }))).id)));
  must(replayPieces(dispatch, id, readJob('core-l-with-splash').pieces));
  const photo = must(await dispatch(addSlab(id, 'library')))!;
  must(dispatch(calibrateSlab(photo, CALIBRATION)));
  const project = () => getState().projects[id];
  const slab = project().slabPhotos[0] as CalibratedSlab;
  const part = (number: string) => partsOf(project()).find((each) => each.number === number)!;
  const place = (number: string, slabX: number, slabY: number, rotationDeg = 0) =>
    must(dispatch(placePart(part(number), { slabPhotoId: slab.id, slabX, slabY, rotationDeg })));
  return {
    devices,
    dispatch,
    project,
    slab,
    part,
    place,
    edit: (change, index = 0) => must(dispatch(editPiece(id, project().pieces[index].id, change))),
    layout: () => layoutOf(partsOf(project()), project().slabPhotos[0] as CalibratedSlab),
  };
}

test.each([[{ x: 1730, y: 130 }], [{ x: 1651, y: 1300 }], [{ x: 100, y: 149 }]])(
  'a second corner at %j is too near the first, and the old calibration stays',
  async (corner2) => {
    const { dispatch, project, slab } = await projectWithSlab();
    expect(dispatch(calibrateSlab(slab, { ...CALIBRATION, corner2 }))).toEqual({
      ok: false,
      reason: expect.stringContaining('50 px'),
    });
    expect(project().slabPhotos).toEqual([slab]);
  },
);

test('each axis has its own scale, and a difference over 3% is mentioned', async () => {
  const { slab } = await projectWithSlab();
  expect(slab.pxPerMm).toBe(0.5);
  const stretched = { ...slab, widthPx: 2000, heightPx: 1500, heightMm: 1200 };
  expect(photoExtent(stretched)).toEqual({ minX: -200, maxX: 3800, minY: -200, maxY: 1300 });
  expect(scaleDoubt({ ...CALIBRATION, heightMm: 2472 })).toBeUndefined();
  expect(scaleDoubt({ ...CALIBRATION, heightMm: 2480 })).toContain('3.3%');
});

test('a part that leaves the slab or lies on another is marked, but not one in the crook of an L', async () => {
  const { place, layout, project, slab } = await projectWithSlab();
  place('P01', 1500, 1000);
  place('S02', 2000, 1000);
  expect(troublesOf(layout())).toBe('');
  expect(partAt(layout(), { x: 2000, y: 1020 }, 10)?.number).toBe('S02');
  expect(partAt(layout(), { x: 2000, y: 1500 }, 10)).toBeUndefined();
  place('S02', 1500, 300);
  expect(troublesOf(layout())).toBe('Overlapping: P01, S02.');
  place('S02', 2000, 1700, 90);
  expect(troublesOf(layout())).toBe('S02 leaves the slab.');
  expect(textsOf(slabScene(project(), slab, { audience: 'production', date: new Date() }).marks)).toEqual(
    expect.arrayContaining(['P01', 'S02', 'S02 leaves the slab.']),
  );
});

test('the layout DXF has the slab and what lies on it, in the same hand and at the same angle', async () => {
  const { place, project, slab } = await projectWithSlab();
  place('P01', 1100, 1500, -270);
  const layers = readDxf(slabDxf(project(), slab));
  const [outline, part] = Object.values(layers);
  expect(Object.keys(layers)).toEqual(['SLAB', expect.stringMatching(/^P01_/)]);
  expect(boxOf(outline)).toEqual({ minX: 0, minY: 0, maxX: 3200, maxY: 2400 });
  // Turned a quarter anticlockwise, the L's heel goes from lower left to lower right.
  const corners = part.map(({ from }) => `${from.x} ${from.y}`);
  expect(corners).toEqual(expect.arrayContaining(['2100 0', '2100 3000', '100 0']));
  expect(corners).not.toContain('100 3000');
});

test('placing is no drawing change, and deleting a slab takes its file and its places', async () => {
  const { devices, dispatch, place, project, slab, part } = await projectWithSlab();
  const { status } = project();
  expect(laidOutSlabs(project())).toEqual([]);
  place('P01', 1500, 1000);
  place('S01', 1500, 2200);
  must(dispatch(liftPart(part('S01'))));
  expect(Object.keys(project().pieces[0].placements)).toEqual([part('P01').key]);
  expect(laidOutSlabs(project())).toEqual([{ ...slab, stone: { thicknessMm: 20 } }]);

  await expect(devices.files.read(slab.photoUri)).resolves.toBeDefined();
  must(await dispatch(deleteSlab(slab)));
  expect(project()).toMatchObject({ status, slabPhotos: [] });
  expect(project().pieces[0].placements).toEqual({});
  await expect(devices.files.read(slab.photoUri)).rejects.toThrow();
});

test('a slab keeps its number when an earlier one is deleted', async () => {
  const { dispatch, project, slab } = await projectWithSlab();
  await dispatch(addSlab(slab.projectId, 'library'));
  await dispatch(deleteSlab(slab));
  await dispatch(addSlab(slab.projectId, 'library'));
  expect(project().slabPhotos.map(slabName)).toEqual(['Slab 2', 'Slab 3']);
});

test('swapping is offered for an upright slab, and not for a skewed photo or a square slab', () => {
  const upright = { corner1: { x: 0, y: 0 }, corner2: { x: 600, y: 1190 }, widthMm: 3200, heightMm: 1600 };
  expect(swappedSize(upright)).toMatchObject({ widthMm: 1600, heightMm: 3200 });
  expect(swappedSize({ ...CALIBRATION, heightMm: 2600 })).toBeUndefined();
  expect(swappedSize({ ...upright, widthMm: 1600 })).toBeUndefined();
});

test('a slab takes the stone of its first part, and a part in another is marked', async () => {
  const { dispatch, edit, place, part, layout, project, slab } = await projectWithSlab();
  must(replayPieces(dispatch, slab.projectId, [{ name: 'Sill', outline: rectangle(500, 200) }]));
  edit(setPieceStone({ material: 'Carrara' }));
  edit(setPieceStone({ material: 'Nero' }), 1);
  place('P02', 2500, 1500);
  place('P01', 1500, 1000);
  expect(troublesOf(layout())).toBe('P01 is Carrara 20 mm, not Nero 20 mm.');
  must(dispatch(liftPart(part('P02'))));
  expect(troublesOf(layout())).toBe('P01 is Carrara 20 mm, not Nero 20 mm.');
  must(dispatch(setSlabStone(slab, { material: 'CARRARA', thicknessMm: 20 })));
  expect(troublesOf(layout())).toBe('');
  must(dispatch(liftPart(part('P01'))));
  place('P02', 2500, 1500);
  expect([troublesOf(layout()), project().slabPhotos[0].stone?.material]).toEqual(['', 'Nero']);
});

test('naming the material after laying marks nothing, but another thickness does', async () => {
  const { edit, place, layout } = await projectWithSlab();
  place('P01', 1500, 1000);
  edit(setPieceStone({ material: 'Carrara' }));
  expect(troublesOf(layout())).toBe('');
  edit(setPieceStone({ thicknessMm: 30 }));
  expect(troublesOf(layout())).toBe('P01 is Carrara 30 mm, not 20 mm.');
});

test('parts stay where they lie through any turns, and are off the slab only while mirrored', async () => {
  const { edit, place, layout } = await projectWithSlab();
  const corners = () =>
    layout().map(({ edges }) => edges.map(({ from }) => `${from.x.toFixed(2)} ${from.y.toFixed(2)}`).sort());
  edit(turnPiece);
  place('P01', 1600, 1100, 93);
  place('S01', 1600, 2300);
  const laid = corners();
  let mirrored = false;
  for (const step of 'TTMTMTTMMTT') {
    edit(step === 'T' ? turnPiece : mirrorPiece);
    if (step === 'M') mirrored = !mirrored;
    expect(corners()).toEqual(mirrored ? [] : laid);
  }
});

test('a seam or a mirror displaces laid parts, which sending then names; fewer copies displace none', async () => {
  const { edit, place, project } = await projectWithSlab();
  const displacedBy = (change) => {
    const [before] = cutList(project());
    edit(change);
    return displacedParts(before, cutList(project())[0]).map(({ number }) => number);
  };
  expect(layoutTroubles(project())).toBe('');
  edit(setQuantity(2));
  for (const number of ['P01', 'P02', 'S01']) place(number, 1500, 1000);
  expect(displacedBy(setQuantity(1))).toEqual([]);
  expect(displacedBy(turnPiece)).toEqual([]);
  expect(
    displacedBy(addSeam({ sideId: project().pieces[0].segments[0].id, alongMm: 1500, fromEnd: false })),
  ).toEqual(['P01', 'P02']);
  expect(layoutTroubles(project())).toMatch(/^Not on a slab: P01 .*, P02 .*, S02 .* splash F\.$/);
  expect(displacedBy(mirrorPiece)).toEqual(['S01']);
});

test('parts laid one after another do not pile up while there is room', async () => {
  const { dispatch, project, slab, layout, edit } = await projectWithSlab();
  must(replayPieces(dispatch, project().id, [{ name: 'Sill', outline: rectangle(905, 240) }]));
  edit(setQuantity(12), 1);
  for (const sill of partsOf(project()).filter(({ piece }) => piece.name === 'Sill'))
    must(dispatch(placePart(sill, firstPlacement(sill, slab, layout()))));
  expect([layout().length, troublesOf(layout())]).toEqual([12, '']);
});
