import { sizeNotch } from '@/lib/drawing/edits/notches';
import { notchedOutline } from '@/lib/drawing/notches/notched-outline';
import { chordOf } from '@/lib/geometry/span';
import { pieceSchema } from '@/lib/model/piece';
import { faultyPieces } from '@/lib/parts/cut-list';
import { priceQuote } from '@/lib/quote/price-quote';
import library from '@/testing/fixtures/library-format-1.json';
import notched from '@/testing/fixtures/notched-piece-format-1.json';
import { edited } from '@/testing/jobs';
import { Phone } from '@/testing/phone';
import { wholeContents } from '@/testing/stored-library';

import { takeQuoteNumber } from './library';
import { migratePieces } from './migrations/format-2/pieces';
import { COLLECTIONS, RECORD_KINDS } from './records';

// Users have libraries like this one. If a change breaks this test, migrate the data and leave the fixture alone.
const documents = Object.entries(library.documents);
const stored = (prefix: string) =>
  documents.filter(([key]) => key.startsWith(prefix)).map(([, { value }]) => value);

/** Deliveries are now history, and a saved quote holds its own lines. */
const inFormat2 = ({ deliveries, drawingRevision, quoteLines, quote, ...project }) => ({
  ...project,
  pendingHistory: deliveries.map(({ sentAt, drawingRevision, ...delivery }) => ({ ...delivery, at: sentAt })),
  ...(quote && {
    quote: {
      ...quote,
      offer: expect.any(String),
      lines: quoteLines.map(({ id, projectId, material, ...line }) => line),
    },
  }),
});

test('a library stored in format 1 opens whole', async () => {
  const phone = new Phone();
  for (const [key, document] of documents) phone.devices.storage.items.set(key, JSON.stringify(document));
  for (const path of library.files) phone.devices.files.items.set(path, Uint8Array.of(1));
  const contents = await wholeContents(await phone.start());

  const state = phone.store.getState();
  expect([state.prices, state.settings]).toMatchObject([...stored('prices'), ...stored('settings')]);
  for (const collection of COLLECTIONS) {
    expect(contents[collection]).toHaveLength(2);
    const records = stored(`${RECORD_KINDS[collection].noun}:`);
    expect(contents[collection]).toMatchObject(collection === 'projects' ? records.map(inFormat2) : records);
  }
  const [kitchen] = contents.projects;
  expect(faultyPieces(kitchen)).toEqual([]);
  expect(priceQuote(kitchen, state)).toMatchObject({ standing: 'saved', total: kitchen.quote?.total });
  expect(phone.dispatch(takeQuoteNumber())).toBe('2027-002');
});

test('a notched piece stored in format 1 keeps its overall length and its even notch', () => {
  const piece = pieceSchema.parse((migratePieces({ pieces: [notched] }).pieces as unknown[])[0]);
  expect(piece.segments[0].measuredMm).toBe(2340);
  expect(piece.notches).toMatchObject([{ alongMm: 800, widthMm: 200, depthMm: 60, guessed: [] }]);
  const { edges } = notchedOutline(
    edited(piece, sizeNotch(piece.notches[0].id, { alongMm: 900, depthMm: 80 })),
  );
  expect(edges.map((side) => Math.round(chordOf(side)))).toEqual([900, 80, 200, 80, 1240, 620, 2340, 620]);
});
