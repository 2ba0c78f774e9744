import { deletePiece } from '@/lib/data/project/pieces';
import { addTypeLine, priceLine } from '@/lib/data/quote/quoting';
import { setEdge } from '@/lib/drawing/edits/finishes';
import { measureSide } from '@/lib/drawing/edits/measure';
import { setPieceStone } from '@/lib/drawing/edits/piece-work';
import { must, rectangle } from '@/testing/jobs';
import { startQuote } from '@/testing/quote-store';

import { chooseType, overrideQuantity, resetQuantity } from './edits';
import { addAlternative } from './terms';
import { describeFlaws, describeOutOfDate, noteOf } from './wording';

const top = (fields = {}) => ({ name: 'Top', outline: rectangle(3000, 600), ...fields });
const island = (fields = {}) => ({ name: 'Island', outline: rectangle(2000, 1000), ...fields });
const TWO_STONES = { material: 'Carrara', pieces: [top(), island({ material: 'Nero' })] };
const SLAB = { bySlab: true, slabLength: '3200', slabWidth: '1600' };

describe('the working type of a row', () => {
  test('the best fit names both, then the material, then the thickness, then neither', async () => {
    const { price, line } = await startQuote({ material: 'Néro' });
    price('straight', '', '90', { material: 'Carrara' });
    price('straight', '', '91', { material: 'Nero', thickness: '30' });
    expect(line('straight').unitPrice).toBe('20.00');
    for (const [index, stone] of [
      { thickness: '20' },
      { material: 'NERO' },
      { material: 'nero', thickness: '2 cm' },
    ].entries()) {
      price('straight', '', `2${index + 1}`, stone);
      expect(line('straight').unitPrice).toBe(`2${index + 1}.00`);
    }
  });

  test('once an area price names a material, another takes the general price only by choice', async () => {
    const { price, linesOf, edit, type, amend } = await startQuote({ material: 'Onyx' });
    expect(linesOf('area')).toEqual(['Area: 1.800 × 150.00']);
    price('area', '', '210', { material: 'Carrara' });
    expect(linesOf('area')).toEqual(['Onyx 20 mm: 1.800 × price']);
    edit(chooseType('area', type('Area')));
    expect(linesOf('area')).toEqual(['Area: 1.800 × 150.00']);
    amend({ material: undefined });
    expect(linesOf('area')).toEqual(['Area: 1.800 × 150.00']);
  });

  test('rows share a line by type, or unpriced by work, but each stone’s area has its own', async () => {
    const mitred = { sides: { 0: { edge: 'mitre45' } } };
    const { price, linesOf } = await startQuote({
      material: 'Carrara',
      pieces: [top(mitred), island({ ...mitred, material: 'Nero' })],
    });
    expect(linesOf('area')).toEqual(['Carrara 20 mm: 1.800 × 150.00', 'Nero 20 mm: 2.000 × 150.00']);
    expect(linesOf('mitre45')).toEqual(['45° cut: 5.000 × price']);
    expect(linesOf('straight')).toEqual(['Straight cut: 8.200 × 20.00']);
    price('straight', '', '30', { material: 'Nero' });
    expect(linesOf('straight')).toEqual([
      'Straight cut · Carrara 20 mm: 4.200 × 20.00',
      'Straight cut · Nero 20 mm: 4.000 × 30.00',
    ]);
  });

  test('a price entered on an area line is for its stone, and on another for every stone', async () => {
    const sides = { 0: { edge: 'polished', profile: 'Ogee', extras: ['Drip groove'] } };
    const { dispatch, projectId, getState, linesOf, project } = await startQuote({
      material: 'Carrara',
      prices: {},
      pieces: [top({ sides })],
    });
    expect(linesOf('manual')).toEqual(['Drip groove: 1.000 × price']);
    for (const id of ['area', 'polished', 'manual']) must(dispatch(priceLine(projectId, id, '10', 'm')));
    expect(getState().prices).toMatchObject([
      { appliesTo: 'area', unit: 'm2', material: 'Carrara', thicknessMm: 20 },
      { appliesTo: 'polished', profile: 'Ogee', material: undefined, thicknessMm: undefined },
      { appliesTo: 'manual', name: 'Drip groove', unit: 'm', material: undefined },
    ]);
    expect([...linesOf('polished'), ...linesOf('manual')]).toEqual([
      'Polishing · Ogee: 3.000 × 10.00',
      'Drip groove: 3.000 × 10.00',
    ]);
    expect(project().quoteLines).toEqual([]);
  });

  test('plain polishing with two equal prices asks which', async () => {
    const { price, linesOf } = await startQuote({ pieces: [top({ sides: { 0: { edge: 'polished' } } })] });
    expect(linesOf('polished')).toEqual([]);
    price('polished', 'Matt', '10');
    price('polished', 'Gloss', '12');
    expect(linesOf('polished')).toEqual(['Polishing: 3.000 × choice']);
  });
});

describe('an override or a choice', () => {
  test('is kept by one line when its rows part, and marked', async () => {
    const { edit, draw, price, linesOf, priced } = await startQuote({
      material: 'Carrara',
      pieces: [top(), island()],
    });
    edit(overrideQuantity('area', '5.000'));
    draw(setPieceStone({ material: 'Nero' }), 1);
    expect(linesOf('area')).toEqual([
      'Carrara 20 mm: 5.000 × 150.00, outOfDate',
      'Nero 20 mm: 2.000 × 150.00',
    ]);
    edit(overrideQuantity('straight', '20.000'));
    price('straight', '', '30', { material: 'Nero' });
    expect(priced().lines.map(({ quantity }) => quantity)).toEqual(['5.000', '2.000', '20.000', '6.000']);
  });

  test('never passes to a stone that was already there', async () => {
    const { dispatch, projectId, project, edit, linesOf, priced } = await startQuote(TWO_STONES);
    edit(overrideQuantity(priced().lines[0].id, '5.000'));
    must(dispatch(deletePiece(projectId, project().pieces[0].id)));
    expect(linesOf('area')).toEqual(['Area: 2.000 × 150.00', 'Carrara 20 mm: 5.000 × 150.00, outOfDate']);
    edit(resetQuantity(priced().lines[1].id));
    expect(project().quoteLines).toEqual([]);
  });

  test('is marked while the stone is another, and not once it is back', async () => {
    const { edit, amend, linesOf } = await startQuote();
    edit(overrideQuantity('area', '2.000'));
    amend({ thicknessMm: 30 });
    expect(linesOf('area')).toEqual(['Area: 2.000 × 150.00, outOfDate']);
    amend({ thicknessMm: 20 });
    expect(linesOf('area')).toEqual(['Area: 2.000 × 150.00']);
  });

  test('is not applied in another unit', async () => {
    const { edit, price, line, linesOf } = await startQuote({ material: 'Carrara' });
    edit(overrideQuantity('area', '2.500'));
    price('area', '', '1450', { material: 'Carrara', ...SLAB });
    expect(linesOf('area')).toEqual(['Carrara 20 mm: 1.000 × 1450.00, outOfDate']);
    expect(describeOutOfDate(line('area'))).toMatch(/2.50 m².*no longer counts.*1 slab/);
    edit(resetQuantity('area'));
    expect(line('area').outOfDate).toBeUndefined();
  });

  test('a chosen price is not copied to another stone, whose line says so', async () => {
    const { edit, price, amend, linesOf } = await startQuote({ material: 'Carrara' });
    edit(chooseType('straight', price('straight', 'Waterjet', '45', { thickness: '12' })));
    amend({ material: 'Nero' });
    expect(linesOf('straight')).toEqual(['Straight cut: 7.200 × 20.00, outOfDate']);
  });

  test('keeps an alternative off the paper, as an unpriced line does', async () => {
    const priceList = ['Carrara', 'Nero'].map((material) => ({ appliesTo: 'area', price: '200', material }));
    const { edit, priced, paper } = await startQuote({ material: 'Carrara', priceList });
    edit(addAlternative('Nero'));
    edit(addAlternative('Onyx'));
    expect(priced().alternatives.map(describeFlaws)).toEqual(['', 'Onyx 20 mm: no price yet.']);
    expect([paper().includes('Nero'), paper().includes('Onyx')]).toEqual([true, false]);
    edit(overrideQuantity('area', '2.000'));
    expect(describeFlaws(priced().alternatives[0])).toContain('2.00 m²');
    expect(paper()).not.toContain('Nero');
  });

  test('a further line on one stone stays on that stone', async () => {
    const { dispatch, projectId, price, priced, linesOf, amend } = await startQuote({
      ...TWO_STONES,
      priceList: ['Carrara', 'Nero'].map((material) => ({ appliesTo: 'area', price: '200', material })),
    });
    must(dispatch(addTypeLine(projectId, priced().lines[0].id, price('area', 'Sealing', '10'))));
    expect(linesOf('area')[2]).toBe('Sealing · Carrara 20 mm: 1.800 × 10.00');
    amend({ material: 'Nero' });
    expect(linesOf('area')).toEqual(['Nero 20 mm: 3.800 × 200.00', 'Sealing: 0.000 × 10.00, outOfDate']);
  });
});

describe('stone', () => {
  test('waste is added to the rounded area, which is rounded again, and both are shown', async () => {
    const { price, line } = await startQuote({
      prices: {},
      pieces: [top({ outline: rectangle(1000.5, 1000) })],
    });
    price('area', '', '100', { waste: '50 %' });
    expect([line('area').quantity, noteOf(line('area'))]).toEqual(['1.502', '1.001 m² + 50% waste']);
  });

  test('by the slab counts the splashes in, and their line says so', async () => {
    const splashed = top({ sides: { 0: { edge: 'backsplash', splashMm: 600 } } });
    const { price, line } = await startQuote({ prices: { backsplash: '50' }, pieces: [splashed, top()] });
    price('area', '', '1000', SLAB);
    expect(line('area')).toMatchObject({ quantity: '2.000', unit: 'piece', total: '2000.00' });
    expect([line('backsplash').total, noteOf(line('backsplash'))]).toEqual([
      '90.00',
      'Its stone is in the slabs',
    ]);
  });

  test('a part that fits no slab leaves the count to be typed', async () => {
    const { price, linesOf, edit, draw, side, priced } = await startQuote({
      prices: { straight: '20', mitre45: '45' },
    });
    price('area', '', '1000', SLAB);
    draw(measureSide(side(0), 3300));
    expect([linesOf('area'), priced().unpriced.length]).toEqual([['Area: 0.000 × count'], 1]);
    edit(overrideQuantity('area', '2.000'));
    draw(setEdge(side(1), 'mitre45', 100));
    expect(linesOf('area')).toEqual(['Area: 2.000 × 1000.00']);
    draw(measureSide(side(0), 6000));
    expect(linesOf('area')).toEqual(['Area: 2.000 × 1000.00, outOfDate']);
  });
});
