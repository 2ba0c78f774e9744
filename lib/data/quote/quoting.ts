import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { QuoteLine, WorkingType } from '@/lib/model/quote';
import {
  addFurtherLine,
  chooseType,
  putManualLine,
  type ManualFields,
  type QuoteEdit,
} from '@/lib/quote/edits';
import { issueQuote } from '@/lib/quote/issue';
import { KINDS } from '@/lib/quote/kinds';

import { changeProject } from '../project/change-project';
import { takeQuoteNumber } from '../storage/library';
import type { Thunk } from '../store';
import { saveWorkingType } from './price-list';

type Change = Thunk<Outcome<Project>>;

export const editQuote =
  (projectId: string, edit: QuoteEdit): Change =>
  (dispatch, getState) =>
    dispatch(changeProject(projectId, (project) => edit(project, getState())));

export const addTypeLine =
  (projectId: string, type: WorkingType): Change =>
  (dispatch, _, { newId }) =>
    dispatch(editQuote(projectId, addFurtherLine(newId(), type)));

export const saveManualLine =
  (projectId: string, fields: ManualFields, lineId?: string): Change =>
  (dispatch, _, { newId }) =>
    dispatch(editQuote(projectId, putManualLine(lineId ?? newId(), fields)));

/** Gives an unpriced line its price, which goes into the price list for the next quote too. */
export const priceLine =
  ({ id, projectId, appliesTo }: QuoteLine, price: string): Change =>
  (dispatch) => {
    const { name, unit } = KINDS[appliesTo];
    const { value, faults } = dispatch(saveWorkingType({ name, unit, appliesTo, price }));
    return value
      ? dispatch(editQuote(projectId, chooseType(id, value)))
      : refuse(Object.values(faults).filter(Boolean).join(' '));
  };

export const saveQuote =
  (projectId: string): Change =>
  (dispatch, _, { now }) =>
    dispatch(
      editQuote(projectId, (project, tariff) =>
        issueQuote(project, tariff, now(), () => dispatch(takeQuoteNumber())),
      ),
    );

/** What is accepted is the quote as it stands, so it is saved first. */
export const markAccepted =
  (projectId: string): Change =>
  (dispatch, _, { now }) =>
    andThen(dispatch(saveQuote(projectId)), () =>
      dispatch(
        changeProject(projectId, ({ quote, ...project }) =>
          accept({
            ...project,
            status: 'accepted',
            quote: quote && { ...quote, acceptedAt: quote.acceptedAt ?? now().toISOString() },
          }),
        ),
      ),
    );
