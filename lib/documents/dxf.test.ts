import * as fc from 'fast-check';

import { boxesMeet, boxOf } from '@/lib/geometry/box';
import { distance, minus, plus } from '@/lib/geometry/point';
import { line, pointAt, reverseSpan } from '@/lib/geometry/span';
import { partsOf } from '@/lib/parts/cut-list';
import { anySoundPiece } from '@/testing/any-piece';
import { projectOfJob } from '@/testing/jobs';
import { readDxf } from '@/testing/read-dxf';
import { projectWith } from '@/testing/shapes';

import { jobDxfs, layerName } from './dxf';
import { writeDxf } from './dxf-writer';

const jobDxf = (project) => jobDxfs(project)[0].text;

const anyJob = fc
  .array(anySoundPiece(12), { minLength: 1, maxLength: 3 })
  .map((pieces) => projectWith(...pieces));

test('read back, each layer holds its part’s loops, coloured by finish, and no two parts meet', () => {
  fc.assert(
    fc.property(anyJob, (project) => {
      const { BACKSPLASH = [], ...layers } = readDxf(jobDxf(project));
      const all = partsOf(project);
      const parts = all.filter(({ role }) => role !== 'splash');
      expect(Object.keys(layers)).toEqual(parts.map(layerName));
      const splashes = all.slice(parts.length).map((_, index) => BACKSPLASH.slice(4 * index, 4 * index + 4));
      const read = [...Object.values(layers), ...splashes];
      expect(BACKSPLASH).toHaveLength(4 * splashes.length);

      all.forEach(({ edges, cutouts, box }, index) => {
        const wanted = [...edges, ...cutouts.flatMap(({ loop }) => loop)].map((span) =>
          span.sweep < 0 ? reverseSpan(span) : span,
        );
        const found = boxOf(read[index]);
        const shift = minus({ x: found.minX, y: found.minY }, { x: box.minX, y: box.minY });
        expect(read[index]).toHaveLength(wanted.length);
        const misses = wanted.flatMap((span, place) =>
          [0, 0.5, 1].map((part) =>
            distance(plus(pointAt(span, part), shift), pointAt(read[index][place], part)),
          ),
        );
        expect(Math.max(...misses)).toBeLessThan(1e-5);
        const colours = { plain: undefined, backsplash: undefined, mitre45: 1, polished: 3 };
        expect(read[index].slice(0, edges.length).map(({ colour }) => colour)).toEqual(
          edges.map(({ finish }) => colours[finish]),
        );
        expect(read.slice(0, index).some((other) => boxesMeet(boxOf(other), found, 50))).toBe(false);
      });
    }),
    { numRuns: 40 },
  );
});

test('the file is R12 in millimetres: ASCII, CRLF, fixed decimals, and every layer listed', () => {
  const text = jobDxf(projectOfJob('parts-kitchen'));
  expect(text).toMatch(/^([ -~]+\r\n)+$/);
  expect(text.endsWith('0\r\nEOF\r\n')).toBe(true);
  const flat = text.replaceAll('\r\n', ' ');
  expect(flat).toContain('$ACADVER 1 AC1009');
  expect(flat).toContain('$INSUNITS 70 4 9 $MEASUREMENT 70 1');
  expect([...flat.matchAll(/0 LAYER 2 (\S+)/g)].map(([, name]) => name)).toEqual([
    '0',
    'P01_WORKTOP',
    'P02_ISLAND',
    'BACKSPLASH',
  ]);
});

test.each([
  ['Küche groß', 'P01_KUCHE_GROSS'],
  ['Sink L/R, più', 'P01_SINK_L_R_PIU'],
  ['台面/1', 'P01_1'],
  ['Main staircase, first flight, tread 12', 'P01_MAIN_STAIRCASE_FI_TREAD_12'],
  ['Treppenhausfensterbankabdeckung12', 'P01_TREPPENHAUSFENSTERBAKUNG12'],
  ['台面', 'P01'],
  ['a\r\n0\r\nEOF', 'P01_A_0_EOF'],
  ['ß'.repeat(40), `P01_${'S'.repeat(26)}`],
])('the piece %j is on layer %s', (name, layer) => expect(layerName({ number: 'P01', name })).toBe(layer));

test('any name gives a legal layer', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (name) =>
      /^P100(_[A-Z0-9_-]{1,25})?$/.test(layerName({ number: 'P100', name })),
    ),
  );
});

test('a piece at fault is refused by name', () => {
  expect(() => jobDxf(projectOfJob('core-open-l'))).toThrow(/^Corner top: /);
  expect(() => jobDxf(projectOfJob('parts-sink-off-the-edge'))).toThrow(/Sink/);
  expect(() => jobDxf(projectWith())).toThrow('Draw a piece first.');
});

describe('the writer', () => {
  const written = (...spans: ReturnType<typeof line>[]) =>
    writeDxf([{ name: 'A', colour: 7, spans }]).replaceAll('\r\n', ' ');

  test.each([NaN, Infinity, 1e21])('refuses %d', (x) => {
    expect(() => written(line({ x: 0, y: 0 }, { x, y: 1 }))).toThrow(RangeError);
    expect(() => written({ from: { x: 0, y: 0 }, to: { x: 1, y: 0 }, sweep: NaN })).toThrow(RangeError);
  });

  test('writes no exponent and no minus zero', () => {
    expect(written(line({ x: -1e-9, y: 1e-7 }, { x: -12.5, y: 0.999999999 }))).toContain(
      '10 0.00000000 20 0.00000010 30 0.0 11 -12.50000000 21 1.00000000',
    );
  });

  test('takes an arc’s bulge into the extents', () => {
    expect(written({ from: { x: 0, y: 0 }, to: { x: 20, y: 0 }, sweep: Math.PI })).toContain(
      '$EXTMIN 10 0.00000000 20 -10.00000000',
    );
  });

  test('turns a clockwise arc round, and brings 360° back to 0°', () => {
    expect(written({ from: { x: 0, y: 10 }, to: { x: 10, y: -1e-13 }, sweep: -Math.PI / 2 })).toContain(
      '40 10.00000000 50 0.0000000000 51 90.0000000000',
    );
  });
});
