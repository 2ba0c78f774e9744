import { measureSide } from '@/lib/drawing/edits/measure';
import { setEdge } from '@/lib/drawing/edits/finishes';
import { deleteSide } from '@/lib/drawing/edits/outline';
import { chooseType, overrideQuantity, removeLine, resetQuantity, updatePrices } from '@/lib/quote/edits';
import { needsSaving } from '@/lib/quote/issue';
import { quoteName } from '@/lib/quote/price-quote';
import { startJobStore } from '@/testing/job-store';
import { must, rectangle } from '@/testing/jobs';

import { editPiece } from '../project/pieces';
import { undoDrawing } from '../project/undo';
import { settingsChanged } from '../settings';
import { deleteWorkingType, saveWorkingType } from './price-list';
import { addTypeLine, editQuote, markAccepted, priceLine, saveManualLine, saveQuote } from './quoting';

const JOB = {
  title: 'Kitchen',
  thicknessMm: 20,
  taxPercent: '22',
  prices: { straight: '20', area: '150' },
  pieces: [{ name: 'Top', outline: rectangle(3000, 600) }],
};
const DISCOUNT = { description: 'Discount', quantity: '1.000', unit: 'piece', unitPrice: '-14.00' };

async function start(devices = {}) {
  const store = await startJobStore(JOB, devices);
  const { dispatch, projectId, project, priced, getState } = store;
  const side = (index: number) => project().pieces[0].segments[index].id;
  return {
    ...store,
    side,
    line: (id: string) => priced().lines.find((line) => line.id === id),
    type: (name: string) => getState().prices.find((type) => type.name === name),
    edit: (edit) => must(dispatch(editQuote(projectId, edit))),
    draw: (edit) => must(dispatch(editPiece(projectId, project().pieces[0].id, edit))),
    save: () => must(dispatch(saveQuote(projectId))).quote,
    price: (appliesTo, name, price, id?) =>
      dispatch(saveWorkingType({ appliesTo, name, price, unit: 'piece' }, id)).value,
  };
}

test('saving numbers and dates the quote; a drawing change makes it stale until it is saved again', async () => {
  const { save, draw, side, project, priced } = await start();
  expect(save()).toMatchObject({
    number: '2027-001',
    revision: 1,
    total: '505.08',
    validUntil: '2027-02-05T09:00:00.000Z',
  });
  expect([project().status, priced().standing]).toEqual(['quoted', 'saved']);
  draw(setEdge(side(1), 'mitre45', 100));
  expect([project().status, priced().standing, priced().total]).toEqual(['measured', 'stale', '490.44']);
  expect(save()).toMatchObject({ number: '2027-001', revision: 1, total: '490.44', stale: false });
  expect(project().status).toBe('quoted');
});

test('a quote that cannot be saved says why and uses up no number', async () => {
  const { dispatch, projectId, project, edit, draw, side, save, amend } = await start();
  const { pieces } = project();
  draw(deleteSide(side(1)));
  expect(dispatch(saveQuote(projectId)).reason).toMatch(/^Top: .*not closed/i);
  amend({ pieces });
  must(dispatch(saveManualLine(projectId, { ...DISCOUNT, unitPrice: '-9000.00' }, 'discount')));
  expect(dispatch(saveQuote(projectId)).reason).toMatch(/below zero/);
  edit(removeLine('discount'));
  expect(save().number).toBe('2027-001');
});

test('the revision rises only for a change to a quote that the client has seen', async () => {
  const { dispatch, projectId, save, amend, project } = await start();
  amend({ quote: { ...save(), sentAt: '2027-01-06T10:00:00.000Z' }, status: 'sent' });
  expect(save().revision).toBe(1);
  must(dispatch(saveManualLine(projectId, DISCOUNT)));
  expect(quoteName(save())).toBe('2027-001 rev. 2');
  expect(project()).toMatchObject({ status: 'sent', quote: { subtotal: '400.00' } });
  must(dispatch(saveManualLine(projectId, DISCOUNT)));
  expect(save().revision).toBe(2);
  expect(must(dispatch(markAccepted(projectId))).status).toBe('accepted');
  must(dispatch(saveManualLine(projectId, DISCOUNT)));
  expect(save().revision).toBe(3);
  expect(project().quote.acceptedAt).toBeUndefined();
});

test('an override outlasts drawing changes and saving, until it is reset', async () => {
  const { edit, draw, side, line, save } = await start();
  edit(overrideQuantity('area', '2.000'));
  save();
  draw(measureSide(side(0), 2000));
  expect(line('area')).toMatchObject({ quantity: '2.000', drawn: '1.200', total: '300.00' });
  edit(resetQuantity('area'));
  expect(line('area')).toMatchObject({ quantity: '1.200', overridden: false });
});

test('a saved quote keeps its prices, tax and currency until it is updated', async () => {
  const { dispatch, save, price, type, priced, draw, side, edit, line } = await start();
  draw(setEdge(side(0), 'polished', 100));
  save();
  price('area', '', '200', type('Area').id);
  price('polished', '', '10');
  dispatch(settingsChanged({ defaultTaxRate: '10', currency: 'CHF' }));
  expect(priced()).toMatchObject({ standing: 'saved', total: '505.08', currency: 'EUR' });
  draw(measureSide(side(0), 1000));
  expect(line('area')).toMatchObject({ unitPrice: '150.00', total: '90.00' });
  save();
  edit(updatePrices);
  expect(priced()).toMatchObject({
    standing: 'changed',
    subtotal: '194.00',
    total: '213.40',
    currency: 'CHF',
  });
});

test('an unpriced line takes a price, which goes into the price list', async () => {
  const { dispatch, draw, side, line, type, save, priced } = await start();
  draw(setEdge(side(1), 'mitre45', 100));
  save();
  expect(dispatch(priceLine(line('mitre45'), '1,250')).reason).toMatch(/ambiguous/);
  must(dispatch(priceLine(line('mitre45'), '45,5')));
  expect(line('mitre45').total).toBe('27.30');
  expect(type('45° cut').price).toBe('45.50');
  expect(priced()).toMatchObject({ standing: 'changed', unpriced: [] });
});

test('of several working types, the one named like the material is taken; otherwise the line asks', async () => {
  const { price, amend, line, edit, save, dispatch, projectId, priced } = await start();
  const [, nero] = [price('area', 'Carrara', '200'), price('area', 'Néro Assoluto', '300')];
  expect(line('area').unitPrice).toBeUndefined();
  amend({ material: ' CARRARA marble' });
  expect(line('area').unitPrice).toBe('200.00');
  save();
  amend({ material: 'nero assoluto' });
  expect(line('area').unitPrice).toBe('300.00');
  save();
  amend({ material: 'Quartz' });
  expect(line('area').unitPrice).toBeUndefined();
  edit(chooseType('area', nero));
  amend({ material: 'Quartz, black' });
  expect(line('area').unitPrice).toBe('300.00');

  must(dispatch(addTypeLine(projectId, price('area', 'Sealing', '10'))));
  expect(priced().lines.map(({ total }) => total)).toEqual(['540.00', '18.00', '144.00']);
});

test('a working type in use stays, and the refusal names the project', async () => {
  const { dispatch, save, type, price } = await start();
  save();
  expect((await dispatch(deleteWorkingType(type('Area')))).reason).toContain('Kitchen (Rossi)');
  must(await dispatch(deleteWorkingType(price('hole', '', '12'))));
  expect([type('Area')?.price, type('Holes')]).toEqual(['150.00', undefined]);
});

test('the price form names what is wrong and changes nothing', async () => {
  const { dispatch, getState } = await start();
  const { prices } = getState();
  const faults = (entry) => dispatch(saveWorkingType({ unit: 'piece', ...entry })).faults;
  expect(faults({ appliesTo: 'manual', name: ' ', price: 'abc' })).toEqual({
    name: 'Enter a name.',
    price: expect.stringMatching(/between 0 and/),
  });
  expect(faults({ appliesTo: 'area', name: 'AREA', price: '1' }).name).toMatch(/already has a price/);
  expect(getState().prices).toBe(prices);
});

test('a quote that has run out is renewed by saving, unless it was accepted', async () => {
  let today = new Date('2027-01-06T09:00:00Z');
  const { save, project, priced, dispatch, projectId } = await start({ now: () => today });
  save();
  today = new Date('2027-03-01T09:00:00Z');
  expect(needsSaving(project(), priced(), today)).toBe(true);
  expect(save().savedAt).toBe(today.toISOString());
  must(dispatch(markAccepted(projectId)));
  expect(needsSaving(project(), priced(), new Date('2028-01-01'))).toBe(false);
});

test('two currencies never meet in one sum', async () => {
  const { dispatch, projectId, save, price, priced, draw, side, line, edit } = await start();
  must(dispatch(saveManualLine(projectId, DISCOUNT, 'discount')));
  save();
  dispatch(settingsChanged({ currency: 'CZK' }));
  const [mitre, sealing] = [price('mitre45', '', '1100'), price('straight', 'Sealing', '250')];
  const fitting = price('manual', 'Fitting', '5000');
  draw(setEdge(side(1), 'mitre45', 100));
  expect(line('mitre45').unitPrice).toBeUndefined();
  for (const action of [
    editQuote(projectId, chooseType('mitre45', mitre)),
    addTypeLine(projectId, sealing),
    saveManualLine(projectId, { ...DISCOUNT, unitPrice: fitting.price, workingTypeId: fitting.id }),
  ])
    expect(dispatch(action).reason).toMatch(/in EUR and the price list is in CZK/);
  expect(priced()).toMatchObject({ currency: 'EUR', subtotal: '388.00' });

  edit(updatePrices);
  expect([priced().currency, line('mitre45').total]).toEqual(['CZK', '660.00']);
  expect(line('discount').unitPrice).toBeUndefined();
});

test('a change is judged by content: undone or retyped, it leaves the status and the quote as they were', async () => {
  const { dispatch, projectId, draw, side, project, priced, amend } = await start();
  const state = () => [project().status, priced().standing];
  amend({ material: 'Néro' });
  amend({ status: 'sent' });
  draw(measureSide(side(0), 2000));
  expect(state()).toEqual(['measured', 'new']);
  must(dispatch(undoDrawing(projectId)));
  expect(state()).toEqual(['sent', 'new']);

  must(dispatch(markAccepted(projectId)));
  draw(measureSide(side(0), 3000));
  expect(state()).toEqual(['accepted', 'saved']);
  draw(measureSide(side(0), 2000));
  draw(deleteSide(side(1)));
  expect(state()).toEqual(['draft', 'stale']);
  must(dispatch(undoDrawing(projectId)));
  expect(state()).toEqual(['measured', 'stale']);
  draw(measureSide(side(0), 3000));
  expect(state()).toEqual(['accepted', 'saved']);
  for (const material of [undefined, 'N', 'NE', 'NER', 'NERO']) amend({ material });
  expect([project().status, project().quote.stale]).toEqual(['accepted', false]);
});
