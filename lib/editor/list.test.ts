import { accept } from '@/lib/model/outcome';
import { readCount } from '@/lib/units/count';

import { listPad } from './list';
import { reduceTyping } from './typing';

const [NEXT, SAME] = ['next', 'spare'].map((key) => ({ type: 'key', key }));
const typed = (added) => ({ type: 'text', erased: 0, added });
const reading = (mm) => ({ type: 'reading', mm });
const focus = (label) => ({ type: 'focus', label });
const FIRST_ROW = [typed('1210'), NEXT, typed('240'), NEXT];

function play(...events) {
  const list = {
    noun: 'row',
    columns: [
      { key: 'length', label: 'Length' },
      { key: 'width', label: 'Width', kept: true },
      { key: 'quantity', label: 'Quantity', read: (text) => readCount(text, 1, 99) },
    ],
    blank: { length: 0, width: 0, quantity: 1 },
    rows: [],
    save: (rows) => accept((list.rows = rows)),
  };
  const padOf = (state) => listPad({ ...list }, state);
  const { typing } = events.reduce((state, event) => reduceTyping(padOf, state, event), {
    at: 0,
    typing: {},
  });
  return [
    ...list.rows.map(({ length, width, quantity }) => `${quantity} of ${length} × ${width}`),
    typing.fault,
  ].filter(Boolean);
}

test('Next once too often adds no row', () => {
  expect(play(...FIRST_ROW, NEXT, NEXT)).toEqual(['1 of 1210 × 240', 'Enter the length of row 2.']);
});

test('Same repeats the last row in one key', () => {
  expect(play(...FIRST_ROW, NEXT, SAME, SAME)).toEqual(Array(3).fill('1 of 1210 × 240'));
});

test('a quantity is not carried into the next row', () => {
  expect(play(...FIRST_ROW, typed('3'), NEXT, typed('905'), NEXT)).toEqual([
    '3 of 1210 × 240',
    '1 of 905 × 240',
  ]);
});

test('a width or a quantity given after a reading belongs to that reading’s row', () => {
  const events = [1210, 240, 905].map(reading);
  events.push(focus('Quantity'), typed('3'), reading(1480), focus('Width'), reading(180), reading(612));
  expect(play(...events)).toEqual(['1 of 1210 × 240', '3 of 905 × 240', '1 of 1480 × 180', '1 of 612 × 180']);
});

test('a reading on an earlier row corrects it', () => {
  const back = { type: 'key', key: 'previous' };
  expect(play(...[1210, 240, 905].map(reading), back, reading(1200), reading(1212))).toEqual([
    '1 of 1212 × 240',
    '1 of 905 × 240',
  ]);
});

test('a meter in keyboard mode fills the list untouched, though its Enter comes twice', () => {
  expect(
    play(...['1.210m', '0.240m', '0.905m', '0.612m'].flatMap((text) => [typed(text), NEXT]), NEXT),
  ).toEqual(['1 of 1210 × 240', '1 of 905 × 240', '1 of 612 × 240', 'Enter the length of row 4.']);
});

test('Next does not skip a figure that the first row lacks', () => {
  expect(play(typed('1210'), NEXT, NEXT, typed('90'), NEXT)).toEqual(['1 of 1210 × 90']);
});
