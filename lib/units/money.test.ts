import * as fc from 'fast-check';

import { readPrice, readQuantity, readSignedPrice, readTaxRate } from './money';

const valueOf = (outcome) => (outcome.ok ? outcome.value : outcome.reason);

test.each([
  ['150,50', '150.50'],
  ['€ 150.50', '150.50'],
  ['150,5 €', '150.50'],
  ['1.250,00', '1250.00'],
  ['1,250.00', '1250.00'],
  ['1 250', '1250.00'],
  ["CHF 1'250.–", '1250.00'],
  ['R$ 20', '20.00'],
  ['150 eur/m²', '150.00'],
  ['１５０', '150.00'],
  ['-0', '0.00'],
])('the price %s is %s', (typed, price) => expect(valueOf(readPrice(typed))).toBe(price));

test.each([
  ['1,250', /ambiguous/],
  ['1.250', /ambiguous/],
  ['0.125', /two decimals/],
  ['-5', /between 0 and/],
  ['100000000', /between 0 and/],
  ['abc', /between 0 and/],
  ['15k', /between 0 and/],
  ['1e3', /between 0 and/],
  ['', /between 0 and/],
])('the price %s is refused', (typed, reason) =>
  expect(readPrice(typed)).toEqual({ ok: false, reason: expect.stringMatching(reason) }),
);

test.each(['-50', '−50,00', '-€50', '€ -50', '- 50 €'])('%s is a discount of 50', (typed) =>
  expect(valueOf(readSignedPrice(typed))).toBe('-50.00'),
);

test('tax rates', () => {
  expect(['22 %', '7,7', '%18', '8.875', '0'].map((typed) => valueOf(readTaxRate(typed)))).toEqual([
    '22',
    '7.7',
    '18',
    '8.875',
    '0',
  ]);
  for (const typed of ['101', '-1', 'abc', ''])
    expect(valueOf(readTaxRate(typed))).toMatch(/between 0 and 100/);
});

test('quantities', () => {
  expect(valueOf(readQuantity('4,334 m²', 'm2'))).toBe('4.334');
  expect(valueOf(readQuantity('1.0005m', 'm'))).toBe('1.001');
  expect(valueOf(readQuantity('2 pcs', 'piece'))).toBe('2.000');
  expect(valueOf(readQuantity('1,250', 'piece'))).toMatch(/ambiguous/);
  expect(valueOf(readQuantity('600 mm', 'm'))).toMatch(/between 0 and 10,000/);
});

test('whatever is typed gives a plain decimal or a reason', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0123456789.,- €%e'), maxLength: 12 });
  fc.assert(
    fc.property(keys, (typed) => {
      for (const outcome of [readSignedPrice(typed), readTaxRate(typed), readQuantity(typed, 'm')])
        expect(valueOf(outcome)).toMatch(outcome.ok ? /^-?\d+(\.\d+)?$/ : /\.$/);
    }),
  );
});
