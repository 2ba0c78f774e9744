import { setEdge } from '@/lib/drawing/edits/finishes';
import { measureSide } from '@/lib/drawing/edits/measure';
import { deleteSide } from '@/lib/drawing/edits/outline';
import {
  chooseType,
  overrideQuantity,
  removeLine,
  resetQuantity,
  undoPriceUpdate,
  updatePrices,
} from '@/lib/quote/edits';
import { needsSaving } from '@/lib/quote/issue';
import { priceAfresh, quoteName } from '@/lib/quote/price-quote';
import { setDiscount } from '@/lib/quote/terms';
import { must, rectangle } from '@/testing/jobs';
import { startQuote } from '@/testing/quote-store';

import { undoOrRedo } from '../project/undo';
import { rememberAddress } from '../sending/send-package';
import { settingsChanged } from '../settings';
import { deleteWorkingType, saveWorkingType } from './price-list';
import {
  addTypeLine,
  editQuote,
  markAccepted,
  priceLine,
  saveManualLine,
  saveQuote,
  takeBackAcceptance,
} from './quoting';

const DISCOUNT = { description: 'Discount', quantity: '1.000', unit: 'piece', unitPrice: '-14.00' };

test('saving numbers and dates the quote; a drawing change makes it stale until it is saved again', async () => {
  const { save, draw, side, project, priced } = await startQuote();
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
  const { dispatch, projectId, project, edit, draw, side, save, amend } = await startQuote();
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
  const { dispatch, projectId, save, amend, project } = await startQuote();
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
  const { edit, draw, side, line, save } = await startQuote();
  edit(overrideQuantity('area', '2.000'));
  save();
  draw(measureSide(side(0), 2000));
  expect(line('area')).toMatchObject({ quantity: '2.000', drawn: '1.200', total: '300.00' });
  edit(resetQuantity('area'));
  expect(line('area')).toMatchObject({ quantity: '1.200', overridden: false });
});

test('a saved quote keeps its prices, tax and currency until it is updated', async () => {
  const { dispatch, save, price, type, priced, draw, side, edit, line } = await startQuote();
  draw(setEdge(side(0), 'polished', 100));
  save();
  price('area', '', '200', { id: type('Area').id });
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
  const { dispatch, projectId, draw, side, line, type, save, priced } = await startQuote();
  draw(setEdge(side(1), 'mitre45', 100));
  save();
  expect(dispatch(priceLine(projectId, 'mitre45', '1,250')).reason).toMatch(/ambiguous/);
  must(dispatch(priceLine(projectId, 'mitre45', '45,5')));
  expect(line('mitre45').total).toBe('27.30');
  expect(type('45° cut').price).toBe('45.50');
  expect(priced()).toMatchObject({ standing: 'changed', unpriced: [] });
});

test('of several working types, the one named like the material is taken; otherwise the line asks', async () => {
  const { price, amend, line, edit, save, dispatch, projectId, priced } = await startQuote();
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
  expect(line('area').unitPrice).toBe('300.00');
  amend({ material: 'Quartz, black' });
  expect(line('area').lacks).toBe('choice');
  amend({ material: 'QUARTZ' });
  expect(line('area').unitPrice).toBe('300.00');

  must(dispatch(addTypeLine(projectId, 'area', price('area', 'Sealing', '10'))));
  expect(priced().lines.map(({ total }) => total)).toEqual(['540.00', '18.00', '144.00']);
});

test('a working type in use stays, and the refusal names the project', async () => {
  const { dispatch, save, type, price } = await startQuote();
  save();
  expect((await dispatch(deleteWorkingType(type('Area')))).reason).toContain('Kitchen (Rossi)');
  must(await dispatch(deleteWorkingType(price('hole', '', '12'))));
  expect([type('Area')?.price, type('Holes')]).toEqual(['150.00', undefined]);
});

test('the price form names what is wrong and changes nothing', async () => {
  const { dispatch, getState } = await startQuote();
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
  const { save, project, priced, dispatch, projectId, amend } = await startQuote({}, { now: () => today });
  amend({ quote: { ...save(), sentAt: today.toISOString() } });
  today = new Date('2027-03-01T09:00:00Z');
  expect(needsSaving(project(), priced(), today)).toBe(true);
  expect(save()).toMatchObject({ savedAt: today.toISOString(), revision: 2, sentAt: undefined });
  must(dispatch(markAccepted(projectId)));
  expect(needsSaving(project(), priced(), new Date('2028-01-01'))).toBe(false);
});

test('two currencies never meet in one sum', async () => {
  const { dispatch, projectId, save, price, priced, draw, side, line, edit } = await startQuote();
  must(dispatch(saveManualLine(projectId, DISCOUNT, 'discount')));
  save();
  dispatch(settingsChanged({ currency: 'CZK' }));
  const [mitre, sealing] = [price('mitre45', '', '1100'), price('straight', 'Sealing', '250')];
  const fitting = price('manual', 'Fitting', '5000');
  draw(setEdge(side(1), 'mitre45', 100));
  expect(line('mitre45').unitPrice).toBeUndefined();
  for (const action of [
    editQuote(projectId, chooseType('mitre45', mitre)),
    addTypeLine(projectId, 'straight', sealing),
    saveManualLine(projectId, { ...DISCOUNT, unitPrice: fitting.price, workingTypeId: fitting.id }),
  ])
    expect(dispatch(action).reason).toMatch(/in EUR and the price list is in CZK/);
  expect(priced()).toMatchObject({ currency: 'EUR', subtotal: '388.00' });

  edit(updatePrices);
  expect([priced().currency, line('mitre45').total]).toEqual(['CZK', '660.00']);
  expect(line('discount').unitPrice).toBeUndefined();
});

test('a change is judged by content: undone or retyped, it leaves the status and the quote as they were', async () => {
  const { dispatch, projectId, draw, side, project, priced, amend } = await startQuote();
  const state = () => [project().status, priced().standing];
  amend({ material: 'Néro' });
  amend({ status: 'sent' });
  draw(measureSide(side(0), 2000));
  expect(state()).toEqual(['measured', 'new']);
  must(dispatch(undoOrRedo(projectId, 'undo')));
  expect(state()).toEqual(['sent', 'new']);

  must(dispatch(markAccepted(projectId)));
  draw(measureSide(side(0), 3000));
  expect(state()).toEqual(['accepted', 'saved']);
  draw(measureSide(side(0), 2000));
  draw(deleteSide(side(1)));
  expect(state()).toEqual(['draft', 'stale']);
  must(dispatch(undoOrRedo(projectId, 'undo')));
  expect(state()).toEqual(['measured', 'stale']);
  draw(measureSide(side(0), 3000));
  expect(state()).toEqual(['accepted', 'saved']);
  for (const material of [undefined, 'N', 'NE', 'NER', 'NERO']) amend({ material });
  expect(state()).toEqual(['accepted', 'saved']);
});

test('acceptance belongs to one revision, and can be taken back', async () => {
  const { dispatch, projectId, project, edit, save, draw, side } = await startQuote();
  const state = () => [project().status, quoteName(project().quote), Boolean(project().quote.acceptedAt)];
  draw(setEdge(side(1), 'mitre45', 100));
  must(dispatch(markAccepted(projectId)));
  must(dispatch(takeBackAcceptance(projectId)));
  expect(state()).toEqual(['quoted', '2027-001', false]);

  must(dispatch(markAccepted(projectId)));
  edit(setDiscount('5'));
  edit(setDiscount(''));
  save();
  expect(state()).toEqual(['accepted', '2027-001', true]);
  edit(setDiscount('5'));
  const { total } = save();
  expect(state()).toEqual(['quoted', '2027-001 rev. 2', false]);

  must(dispatch(markAccepted(projectId)));
  draw(setEdge(side(1), 'plain', 100));
  draw(setEdge(side(3), 'mitre45', 100));
  expect(save().total).toBe(total);
  expect(state()).toEqual(['quoted', '2027-001 rev. 3', false]);
});

test('taking back an acceptance leaves a project that was sent as sent', async () => {
  const { dispatch, projectId, amend, save } = await startQuote();
  save();
  amend({ status: 'sent' });
  must(dispatch(markAccepted(projectId)));
  expect(must(dispatch(takeBackAcceptance(projectId))).status).toBe('sent');
});

test('renaming a price offers no update, and repricing it does', async () => {
  const { save, price, type, project, getState, line } = await startQuote();
  const { id } = type('Area');
  save();
  price('area', 'Stone', '150', { id });
  expect([priceAfresh(project(), getState()), line('area').description]).toEqual([undefined, 'Area']);
  price('area', 'Stone', '150', { id, waste: '10' });
  expect(priceAfresh(project(), getState()).total).toBe('538.02');
});

test('saving takes today’s names and terms, unless the quote was accepted', async () => {
  const { dispatch, projectId, save, paper, amend } = await startQuote();
  save();
  dispatch(settingsChanged({ terms: 'Half on order' }));
  expect(paper()).not.toContain('Half on order');
  save();
  expect(paper()).toContain('Half on order');

  const { quote } = must(dispatch(markAccepted(projectId)));
  const accepted = paper();
  dispatch(settingsChanged({ terms: 'All on order', companyName: 'Marmi' }));
  amend({ title: 'Scullery' });
  expect([save(), paper()]).toEqual([quote, accepted]);
});

test('before sending, the user hears of what is unsaved, unpriced, out-of-date or nameless', async () => {
  const { dispatch, concerns, edit, draw, side, save } = await startQuote();
  edit(overrideQuantity('area', '2.000'));
  draw(measureSide(side(0), 2000));
  draw(setEdge(side(1), 'mitre45', 100));
  expect(concerns()).toEqual([
    { kind: 'unsaved', text: 'The quote is not saved. Its total is €478.24.' },
    { kind: 'unpriced', text: '45° cut: no price yet.' },
    { kind: 'outOfDate', text: 'Area: you typed 2.00 m². The drawing now gives 1.20 m².' },
    { kind: 'no-company', text: 'The quote has no company name on it.' },
  ]);
  save();
  expect(concerns().map(({ kind }) => kind)).toEqual(['unpriced', 'outOfDate', 'no-company']);

  edit(overrideQuantity('area', '2.000'));
  draw(setEdge(side(1), 'plain', 100));
  save();
  dispatch(settingsChanged({ companyName: 'Marmi' }));
  expect(concerns()).toMatchObject([
    { kind: 'unsaved', text: expect.stringContaining('A name or an address') },
  ]);
  save();
  expect(concerns()).toEqual([]);
});

test('before a changed quote is sent, the user hears what the client had accepted', async () => {
  const { dispatch, projectId, concerns, draw, side } = await startQuote();
  must(dispatch(markAccepted(projectId)));
  draw(measureSide(side(0), 2000));
  expect(concerns()[0].text).toBe(
    'The quote is not saved. Its total is €346.48. It was accepted at €505.08, and once saved it has to be accepted again.',
  );
});

test('a client’s first e-mail address raises no question, but a corrected one does', async () => {
  const { dispatch, getState, project, concerns, save } = await startQuote();
  const address = (email: string) =>
    must(dispatch(rememberAddress(getState().clients[project().clientId], 'client', email)));
  dispatch(settingsChanged({ companyName: 'Marmi' }));
  save();
  address('rosi@example.com');
  expect(concerns()).toEqual([]);
  save();
  address('rossi@example.com');
  expect(concerns()).toMatchObject([{ kind: 'unsaved' }]);
});

test('a price that a quote found by its name can be renamed too', async () => {
  const pieces = [{ name: 'Sill', outline: rectangle(1000, 200), sides: { 0: { extras: ['Drip groove'] } } }];
  const { save, price, project, getState } = await startQuote({ material: 'Carrara', pieces });
  const [groove, stone] = [
    price('manual', 'Drip groove', '8', { unit: 'm' }),
    price('area', 'Carrara', '200'),
  ];
  expect(save().subtotal).toBe('96.00');
  price('manual', 'Throating', '8', { id: groove.id, unit: 'm' });
  price('area', 'White marble', '200', { id: stone.id });
  expect(priceAfresh(project(), getState())).toBeUndefined();
});

test('an update that is not saved yet can be undone', async () => {
  const { dispatch, projectId, edit, priced, project } = await startQuote();
  must(dispatch(markAccepted(projectId)));
  dispatch(settingsChanged({ minimumCharge: '1000.00' }));
  edit(updatePrices);
  expect(priced().total).toBe('1220.00');
  edit(undoPriceUpdate);
  expect([project().status, priced().standing, priced().total]).toEqual(['accepted', 'saved', '505.08']);
});

test('an alternative that was saved unpriced can be updated once it has a price', async () => {
  const priceList = [{ appliesTo: 'area', price: '150', material: 'Carrara' }];
  const { save, price, project, getState } = await startQuote({
    material: 'Carrara',
    priceList,
    alternatives: ['Onyx'],
  });
  save();
  price('area', '', '200', { material: 'Onyx' });
  expect(priceAfresh(project(), getState()).alternatives).toEqual([
    { material: 'Onyx', total: '614.88', flaws: [] },
  ]);
});
