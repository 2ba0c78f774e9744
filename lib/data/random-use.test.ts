import { isDeepStrictEqual } from 'node:util';

import { Big } from 'big.js';
import * as fc from 'fast-check';

import type { PieceEdit } from '@/lib/drawing/edits/change';
import { setEdge } from '@/lib/drawing/edits/finishes';
import { measureSide } from '@/lib/drawing/edits/measure';
import { deleteSide } from '@/lib/drawing/edits/outline';
import type { Project } from '@/lib/model/project';
import { drawingContent } from '@/lib/parts/content';
import { cutList } from '@/lib/parts/cut-list';
import { overrideQuantity } from '@/lib/quote/edits';
import { priceQuote } from '@/lib/quote/price-quote';
import { must } from '@/testing/jobs';
import { Phone } from '@/testing/phone';
import { wholeContents } from '@/testing/stored-library';

import { saveClient } from './library/clients';
import { changeProject } from './project/change-project';
import { addPhotos, deletePhoto } from './project/photos';
import { addPiece, deletePiece, editPiece, notePiece } from './project/pieces';
import { setFolder, setStone, setTitle } from './project/project-info';
import { createProject } from './project/projects';
import { undoOrRedo } from './project/undo';
import { deleteWorkingType, saveWorkingType } from './quote/price-list';
import { editQuote, markAccepted, saveQuote } from './quote/quoting';
import { createPacker } from './sending/packer';
import { sendPackage } from './sending/send-package';
import { deleteRecord, flushSaves, listRows } from './storage/library';

type Step = (phone: Phone, project: Project, dice: number) => unknown;

const RANK = ['draft', 'measured', 'quoted', 'sent', 'accepted'];
const one = <T>(items: readonly T[], dice: number): T | undefined => items[dice % items.length];
const present = <T>(records: Record<string, T | undefined>) => Object.values(records) as T[];

const onSide =
  (edit: (sideId: string, dice: number) => PieceEdit): Step =>
  ({ dispatch }, { id, pieces }, dice) => {
    const side = one(
      pieces.flatMap(({ segments }) => segments),
      dice,
    );
    return side && dispatch(editPiece(id, side.pieceId, edit(side.id, dice)));
  };

const DRAWING: Record<string, Step> = {
  addPiece: ({ dispatch }, { id }, dice) =>
    dispatch(addPiece(id, one(['rectangle', 'l-shape', 'circle'] as const, dice)!)),
  measure: onSide((sideId, dice) => measureSide(sideId, 400 + dice)),
  edge: onSide((sideId, dice) =>
    setEdge(sideId, one(['polished', 'mitre45', 'backsplash'] as const, dice)!, 100),
  ),
  deleteSide: onSide(deleteSide),
  deletePiece: ({ dispatch }, { id, pieces }, dice) => dispatch(deletePiece(id, one(pieces, dice)?.id ?? '')),
  undo: ({ dispatch }, { id }) => dispatch(undoOrRedo(id, 'undo')),
  redo: ({ dispatch }, { id }) => dispatch(undoOrRedo(id, 'redo')),
  thickness: ({ dispatch }, { id }, dice) =>
    dispatch(changeProject(id, setStone({ thicknessMm: 1 + (dice % 40) }))),
  material: ({ dispatch }, { id }, dice) =>
    dispatch(changeProject(id, setStone({ material: `Stone ${dice % 3}` }))),
};

const QUOTING: Record<string, Step> = {
  saveQuote: ({ dispatch }, { id }) => dispatch(saveQuote(id)),
  accept: ({ dispatch }, { id }) => dispatch(markAccepted(id)),
  override: ({ dispatch }, { id }, dice) =>
    dispatch(editQuote(id, overrideQuantity('area', `${dice % 9}.125`))),
  send: ({ dispatch }, { id }, dice) => {
    const order = {
      projectId: id,
      recipient: 'production',
      items: [dice % 2 ? 'dxf' : 'quote'],
      route: 'share',
    } as const;
    const yes = async () => true;
    return dispatch(sendPackage(dispatch(createPacker(() => {})), order, { goAhead: yes, wasSent: yes }));
  },
  addPrice: ({ dispatch }, _, dice) =>
    dispatch(
      saveWorkingType({ name: `Stone ${dice % 3}`, unit: 'm2', appliesTo: 'area', price: `${dice}.35` }),
    ),
  deletePrice: ({ dispatch, store }, _, dice) => {
    const type = one(store.getState().prices, dice);
    return type && dispatch(deleteWorkingType(type));
  },
};

const FILING: Record<string, Step> = {
  title: ({ dispatch }, { id }, dice) => dispatch(changeProject(id, setTitle(`Job ${dice}`))),
  note: ({ dispatch }, { id, pieces }, dice) =>
    dispatch(notePiece(id, one(pieces, dice)?.id ?? '', `${dice}`)),
  file: ({ dispatch }, { id }, dice) =>
    dispatch(changeProject(id, setFolder(dice % 2 ? 'working' : 'contract'))),
  addPhoto: ({ dispatch }, { id }) => dispatch(addPhotos(id, 'camera')),
  deletePhoto: ({ dispatch }, { photos }) => photos[0] && dispatch(deletePhoto(photos[0])),
  sketch: (phone, { id, clientId }, dice) =>
    phone.addSketch(dice % 2 ? { projectId: id, clientId } : { clientId }),
  addProject: ({ dispatch }, { clientId }) => dispatch(createProject(clientId)),
  addClient: startJob,
  deleteProject: ({ dispatch }, { id }) => dispatch(deleteRecord('projects', id)),
  deleteClient: ({ dispatch }, { clientId }) => dispatch(deleteRecord('clients', clientId)),
  list: ({ dispatch }) => dispatch(listRows('projects')),
  restart,
};

const STEPS = { ...DRAWING, ...QUOTING, ...FILING };

function startJob(phone: Phone) {
  return phone.addProject(must(phone.dispatch(saveClient({ name: 'Rossi' }))).id, 'Job');
}

/** What comes back from storage is what was in memory. */
async function restart(phone: Phone) {
  const kept = () => {
    const { clients, projects, sketches, prices } = phone.store.getState();
    return { clients, projects, sketches, prices };
  };
  const before = kept();
  expect(await phone.dispatch(flushSaves())).toBe(true);
  await wholeContents(await phone.start());
  expect(kept()).toEqual(before);
}

const drawingOf = ({ pieces, thicknessMm, material }: Project) =>
  JSON.parse(JSON.stringify([pieces.map(({ segments }) => segments), thicknessMm, material]));

/** A status comes back only with the drawing that it was reached with, even if that is drawn anew. */
const reached = new Set<string>();

function checkStatus(step: string, before: Project, after: Project) {
  const closed = after.pieces.length > 0 && cutList(after).every(({ outline }) => outline.closed);
  expect(after.status === 'draft').toBe(!closed);
  if (isDeepStrictEqual(drawingOf(before), drawingOf(after))) {
    if (before.status === 'accepted' && after.quote.revision > before.quote.revision)
      expect(after.status).toBe({ accept: 'accepted', send: 'sent' }[step] ?? 'quoted');
    else expect(RANK.indexOf(after.status)).toBeGreaterThanOrEqual(RANK.indexOf(before.status));
  } else if (!reached.has(JSON.stringify([after.id, after.status, drawingContent(after)]))) {
    expect(after.status).toBe(closed ? 'measured' : 'draft');
    expect(after.quote?.stale).not.toBe(false);
  }
  reached.add(JSON.stringify([after.id, after.status, drawingContent(after)]));
  if (after.status === 'quoted' || after.status === 'accepted') expect(after.quote?.stale).toBe(false);
}

function checkQuotes({ store }: Phone) {
  const state = store.getState();
  const projects = present(state.projects);
  const numbers = projects.flatMap(({ quote }) => quote?.number ?? []);
  expect(new Set(numbers).size).toBe(numbers.length);
  for (const project of projects) {
    const { lines, subtotal, tax, total } = priceQuote(project, state);
    expect(lines.reduce((sum, line) => sum.plus(line.total), Big(0)).toFixed(2)).toBe(subtotal);
    expect(Big(subtotal).plus(tax).toFixed(2)).toBe(total);
    for (const { workingTypeId } of [...project.quoteLines, ...(project.quote?.lines ?? [])])
      if (workingTypeId) expect(state.prices.map(({ id }) => id)).toContain(workingTypeId);
  }
}

const overridesOf = ({ quoteLines }: Project) =>
  quoteLines.filter(({ overridden }) => overridden).map(({ id, quantity }) => [id, quantity]);

test('random use never breaks the status, quote or cascade rules', async () => {
  const names = [...Object.keys(STEPS), ...Object.keys(QUOTING), ...Object.keys(QUOTING)];
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(3), fc.nat(3000)), {
    minLength: 30,
    maxLength: 50,
  });
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const phone = await new Phone().start();
      const projects = () => phone.store.getState().projects;
      for (const [name, which, dice] of run) {
        if (present(projects()).length === 0) await startJob(phone);
        const before = one(present(projects()), which)!;
        await STEPS[name](phone, before, dice);
        checkQuotes(phone);
        const after = projects()[before.id];
        expect(after === undefined).toBe(name === 'deleteProject' || name === 'deleteClient');
        if (!after) continue;
        checkStatus(name, before, after);
        if (name !== 'override') expect(overridesOf(after)).toEqual(overridesOf(before));
        seen.add(after.status);
      }
      await restart(phone);
    }),
  );
  expect(seen).toEqual(new Set(RANK));
}, 120_000);
