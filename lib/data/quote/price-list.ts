import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { WorkingType } from '@/lib/model/quote';
import { checkWorkingType, type Checked, type PriceEntry } from '@/lib/quote/forms';
import { describeType } from '@/lib/quote/wording';

import { pricesChanged } from './prices';
import { listRows } from '../storage/library';
import type { Thunk } from '../store';

const PROJECTS_NAMED = 5;

export const saveWorkingType =
  (entry: PriceEntry, typeId?: string): Thunk<Checked<WorkingType, PriceEntry>> =>
  (dispatch, getState, { newId }) => {
    const { prices } = getState();
    const checked = checkWorkingType(typeId ?? newId(), entry, prices);
    const type = checked.value;
    if (type)
      dispatch(
        pricesChanged(typeId ? prices.map((old) => (old.id === typeId ? type : old)) : [...prices, type]),
      );
    return checked;
  };

/** Refuses, naming the projects, while a quote line uses the working type. */
export const checkUnused =
  (type: WorkingType): Thunk<Promise<Outcome<undefined>>> =>
  async (dispatch) => {
    const [projects, clients] = [await dispatch(listRows('projects')), await dispatch(listRows('clients'))];
    return andThen(projects, (rows) => {
      const users = rows.filter(({ workingTypeIds }) => workingTypeIds.includes(type.id));
      if (users.length === 0) return accept(undefined);
      const named = users.slice(0, PROJECTS_NAMED).map(({ title, clientId }) => {
        const client = clients.ok ? clients.value.find((row) => row.id === clientId) : undefined;
        return client ? `${title} (${client.name})` : title;
      });
      const more = users.length > named.length ? ` and ${users.length - named.length} more` : '';
      return refuse(
        `“${describeType(type)}” is used by the quote of ${named.join(', ')}${more}, so it has to stay.`,
      );
    });
  };

export const deleteWorkingType =
  (type: WorkingType): Thunk<Promise<Outcome<undefined>>> =>
  async (dispatch, getState) => {
    const unused = await dispatch(checkUnused(type));
    if (unused.ok) dispatch(pricesChanged(getState().prices.filter(({ id }) => id !== type.id)));
    return unused;
  };
