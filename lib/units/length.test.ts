import { assert, double, oneof, property, string, stringMatching } from 'fast-check';

import { readCornerAngle, readHeading } from './angle';
import { readCount } from './count';
import { readLength, writeMm } from './length';

const reasonFor = (outcome) => (outcome.ok ? `accepted as ${outcome.value}` : outcome.reason);

test.each([
  '2345',
  ' 2 345 ',
  '2345mm',
  '234,5 cm',
  '2.345 m',
  '2,345 M',
  '2\u00a0345 MM',
  '２３４５',
  '2345.',
  '٢٣٤٥',
  '۲۳۴۵',
  '२३४५',
  '๒๓๔๕',
  '٢٬٣٤٥',
  '\u061c٢٣٤٫٥ سم',
  '2345 мм',
  '2.345 metres',
  '234½ cm',
  '2.345,0',
  "2'345",
  '+2345\n',
])('the length %j is 2345 mm', (typed) => expect(readLength(typed)).toEqual({ ok: true, value: 2345 }));

test.each([
  ['612.5', 612.5],
  ['612,5', 612.5],
  ['1.005 m', 1005],
  ['.6 m', 600],
  ['0,600 m', 600],
  ['20 000', 20000],
  ['1', 1],
])('the length %j is %d mm', (typed, value) => expect(readLength(typed)).toEqual({ ok: true, value }));

test.each(['2.345', '2,345', '2.345 mm', '2,345cm'])(
  'the length %j is ambiguous, and the message says why',
  (typed) => {
    expect(reasonFor(readLength(typed))).toMatch(/ambiguous.*thousands \(2345\).*decimals/);
  },
);

test.each([
  '25 1/2"',
  '25½"',
  '25.5 in',
  `2' 1 1/2"`,
  '25-1/2"',
  '25 ½″',
  '25¹⁄₂”',
  "25,5''",
  '25.500in',
  '25 in 1/2',
  `2'01" 1/2`,
  `2'-1 1/2"`,
  '2’ 1½',
  '2 ft 1.5 inches',
  '2.125 FT',
  '٢٥ ١/٢"',
])('the length %j is 647.7 mm', (typed) => expect(readLength(typed)).toEqual({ ok: true, value: 647.7 }));

test('a sign holds for feet, inches and fraction together', () => {
  const range = { noun: 'an allowance', minMm: -1000, maxMm: 1000 };
  expect(['-1/8"', `-2' 1 1/2"`, '-0'].map((typed) => readLength(typed, range).value)).toEqual([
    -3.175, -647.7, 0,
  ]);
});

test.each([
  ['25 1/2', 'it has no unit. Type 647.7 if it is inches, or 25.5.'],
  ['25½', 'it has no unit. Type 647.7 if it is inches, or 25.5.'],
  ['2.345', 'Type 2345 or 2.3.'],
  ['1,250 cm', 'Type 12500 or 12.5.'],
])('the remedy for the ambiguous %j can be typed on the keypad', (typed, remedy) =>
  expect(reasonFor(readLength(typed))).toContain(remedy),
);

test.each([
  '0',
  '20001',
  '-5',
  '−5',
  'abc',
  '',
  '1e3',
  '23 45',
  '1.2.3',
  '0.5',
  '21 m',
  '788 in',
  '251/2"',
  '1/0"',
  '"',
  `2' 14"`,
  `2' --1"`,
  '--5',
  '-25"',
  '10²',
  'Infinity',
  '0x10',
  '9'.repeat(5000),
])('a bad length is refused with the range (case %#)', (typed) =>
  expect(reasonFor(readLength(typed))).toContain('between 1 and 20,000 mm'),
);

test('any text gives a length in range or a reason', () => {
  assert(
    property(oneof(string({ unit: 'binary' }), stringMatching(/^[-+ 0-9.,'"/½cm]{0,12}$/)), (typed) => {
      const outcome = readLength(typed);
      return outcome.ok ? outcome.value >= 1 && outcome.value <= 20000 : outcome.reason.length > 0;
    }),
    { numRuns: 3000 },
  );
});

test('a length reads back as it is written, with a point or a comma', () => {
  assert(
    property(double({ min: 1, max: 20000, noNaN: true }), (mm) => {
      const shown = writeMm(mm);
      expect(readLength(shown)).toEqual({ ok: true, value: Number(shown) });
      expect(readLength(shown.replace('.', ','))).toEqual({ ok: true, value: Number(shown) });
    }),
  );
});

test('angles take a comma and a degree sign, and have a range', () => {
  for (const typed of ['90.47', '90,47°', '90,470 º'])
    expect(readCornerAngle(typed)).toEqual({ ok: true, value: 90.47 });
  for (const typed of ['0', '360', '-90', 'x'])
    expect(reasonFor(readCornerAngle(typed))).toContain('between 1 and 359');
  for (const typed of ['88½', '88 1/2°', "88° 30'", '88º30′', '٨٨٫٥'])
    expect(readCornerAngle(typed)).toEqual({ ok: true, value: 88.5 });
  expect(readHeading('-45')).toEqual({ ok: true, value: -45 });
});

test('counts are whole and in range', () => {
  expect(readCount(' 13 ', 1, 99)).toEqual({ ok: true, value: 13 });
  for (const typed of ['0', '100', '1.5', 'x'])
    expect(reasonFor(readCount(typed, 1, 99))).toContain('between 1 and 99');
});
