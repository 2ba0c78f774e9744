import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { Unit, WorkingType } from '@/lib/model/quote';
import {
  addFurtherLine,
  chooseType,
  putManualLine,
  type ManualFields,
  type QuoteEdit,
} from '@/lib/quote/edits';
import { issueQuote, needsSaving } from '@/lib/quote/issue';
import { priceQuote } from '@/lib/quote/price-quote';
import { ratesOf } from '@/lib/quote/rates';
import { pricedRows, type PricedRow } from '@/lib/quote/rows';

import { changeProject, statusOf } from '../project/change-project';
import { takeQuoteNumber } from '../storage/library';
import type { AppState, Thunk } from '../store';
import { saveWorkingType } from './price-list';

type Change = Thunk<Outcome<Project>>;

export const editQuote =
  (projectId: string, edit: QuoteEdit): Change =>
  (dispatch, getState) =>
    dispatch(changeProject(projectId, (project) => edit(project, getState())));

export const addTypeLine =
  (projectId: string, lineId: string, type: WorkingType): Change =>
  (dispatch, _, { newId }) =>
    dispatch(editQuote(projectId, addFurtherLine(newId(), lineId, type)));

export const saveManualLine =
  (projectId: string, fields: ManualFields, lineId?: string): Change =>
  (dispatch, _, { newId }) =>
    dispatch(editQuote(projectId, putManualLine(lineId ?? newId(), fields)));

const rowIn = (project: Project, state: AppState, rowId?: string): PricedRow | undefined =>
  pricedRows(project, ratesOf(project, state)).find(({ id }) => id === rowId);

/**
 * Gives an unpriced line its price, which goes into the price list: for its stone if it is an area, and otherwise for
 * every stone. Only extra work takes a `unit`.
 */
export const priceLine =
  (projectId: string, lineId: string, price: string, unit: Unit = 'piece'): Change =>
  (dispatch, getState) =>
    dispatch(
      changeProject(projectId, (project) => {
        const line = priceQuote(project, getState()).lines.find(({ id }) => id === lineId);
        const row = rowIn(project, getState(), line?.rows[0]);
        if (!row) return refuse('This work is no longer in the drawing.');
        const { kind: appliesTo, name = '', profile, stone } = row;
        const itsStone = appliesTo === 'area' && {
          material: stone.material,
          thickness: String(stone.thicknessMm),
        };
        const { value: type, faults } = dispatch(
          saveWorkingType({ appliesTo, name, profile, unit, price, ...itsStone }),
        );
        if (!type) return refuse(Object.values(faults).join(' '));
        const takesIt = rowIn(project, getState(), row.id)?.type?.id === type.id;
        return takesIt ? accept(project) : chooseType(lineId, type)(project, getState());
      }),
    );

export const saveQuote =
  (projectId: string): Change =>
  (dispatch, getState, { now }) =>
    dispatch(
      editQuote(projectId, (project, tariff) => {
        const client = getState().clients[project.clientId];
        if (!client) return refuse('This project’s client could not be opened.');
        return issueQuote(project, tariff, {
          client,
          now: now(),
          takeNumber: () => dispatch(takeQuoteNumber()),
        });
      }),
    );

const setAcceptance = (projectId: string, acceptedAt?: string): Change =>
  changeProject(projectId, ({ quote, ...project }) => {
    const changed = {
      ...project,
      quote: quote && { ...quote, acceptedAt, fixedAt: quote.fixedAt ?? acceptedAt },
    };
    return accept({ ...changed, status: statusOf(changed) });
  });

/** What is accepted is the quote as it is shown, so one that is not saved is saved first. */
export const markAccepted =
  (projectId: string): Change =>
  (dispatch, getState, { now }) => {
    const project = getState().projects[projectId];
    const isSaved = project && !needsSaving(project, priceQuote(project, getState()), now());
    return andThen(isSaved ? accept(project) : dispatch(saveQuote(projectId)), ({ quote }) =>
      dispatch(setAcceptance(projectId, quote?.acceptedAt ?? now().toISOString())),
    );
  };

export const takeBackAcceptance = (projectId: string): Change => setAcceptance(projectId);
