import { pieceOf, rectangle } from '@/testing/jobs';
import { projectWith } from '@/testing/shapes';

import { cutList, partsOf } from './cut-list';
import { weightKg } from './part';
import { stateOfPiece } from './summary';
import { areaOf, quantityOf, takeOff } from './take-off';

test('a quantity is summed, then rounded half up', () => {
  expect([1.8, 2.7154, 0.2264999999999, 0].map((amount) => quantityOf([{ amount }]))).toEqual([
    '1.800',
    '2.715',
    '0.227',
    '0.000',
  ]);
  expect(quantityOf([{ amount: 0.0004 }, { amount: 0.0004 }])).toBe('0.001');
});

test('a round top has one area wherever it is written', () => {
  const half = { radiusMm: 1500, bulge: 'right' };
  const project = projectWith(
    pieceOf({
      outline: [
        [0, 0],
        [3000, 0],
        [0, 0],
      ],
      sides: { 0: half, 1: half },
    }),
  );
  // The exact area would be 7.069.
  expect(areaOf(partsOf(project))).toBe('7.066');
  expect(stateOfPiece(cutList(project)[0])).toContain('7.066 m²');
});

test('materials that differ only in case or accents share their rows', () => {
  const top = (material) => ({ ...pieceOf({ outline: rectangle(1000, 500) }), material });
  const rows = takeOff(partsOf(projectWith(top('Crème Marfil'), top(' CREME  marfil'), top('Nero'))));
  expect(rows.filter(({ kind }) => kind === 'area').map((row) => [row.stone.material, row.amount])).toEqual([
    ['Crème Marfil', 1],
    ['Nero', 0.5],
  ]);
});

test('a part weighs less by its cut-outs', () => {
  const sink = {
    kind: 'sink',
    side: 0,
    alongMm: 500,
    setbackMm: 100,
    widthMm: 500,
    depthMm: 400,
    radiusMm: 0,
  };
  const [part] = partsOf({
    thicknessMm: 20,
    pieces: [pieceOf({ outline: rectangle(2000, 600), cutouts: [sink] })],
  });
  expect(weightKg(part)).toBeCloseTo(54);
});

const amounts = (piece, kind) =>
  takeOff(partsOf(projectWith(piece))).flatMap((row) =>
    row.kind === kind ? `${row.profile ?? row.name ?? ''} ${quantityOf([row])} ${row.unit}`.trim() : [],
  );

test('polishing has a row for each profile, and a radius takes its neighbour’s', () => {
  const sides = { 0: { edge: 'polished', profile: 'Ogee' }, 2: { edge: 'polished' } };
  const piece = pieceOf({ outline: rectangle(2000, 600), sides, corners: { 1: { radiusMm: 100 } } });
  expect(amounts(piece, 'polished')).toEqual(['Ogee 2.057 m', '2.000 m']);
});

test('extra work counts its side’s length, the piece’s area or one, for each copy and however many seams cross it', () => {
  const job = {
    outline: rectangle(2000, 600),
    quantity: 2,
    sides: { 0: { extras: ['Drip groove'] } },
    seams: [{ side: 0, alongMm: 700 }],
  };
  expect(amounts(pieceOf(job), 'manual')).toEqual([
    'Drip groove 4.000 m',
    'Drip groove 2.400 m2',
    'Drip groove 2.000 piece',
  ]);
});

test('parts are numbered copy by copy, each with its aprons, and the first copy keeps its keys', () => {
  const sides = { 0: { edge: 'mitre45', dropMm: 60 }, 2: { edge: 'backsplash' } };
  const parts = partsOf(projectWith(pieceOf({ outline: rectangle(2000, 600), quantity: 2, sides })));
  expect(parts.map(({ number, role, copy }) => `${number} ${role} ${copy}`)).toEqual([
    'P01 top 1',
    'P02 apron 1',
    'P03 top 2',
    'P04 apron 2',
    'S01 splash 1',
    'S02 splash 2',
  ]);
  expect([parts[0].key, parts[2].key]).toEqual(['whole', 'whole#2']);
});
