import type { Middleware } from '@reduxjs/toolkit';

import { clientChanged } from '../clients';
import { pricesChanged } from '../prices';
import { projectChanged } from '../projects';
import { settingsChanged } from '../settings';
import { sketchChanged } from '../sketches';
import type { Keeper } from './keeper';

/** Has every change to a record, the prices or the settings saved. */
export const saveChanges =
  (keeper: Keeper): Middleware =>
  () =>
  (next) =>
  (action) => {
    const result = next(action);
    if (projectChanged.match(action)) keeper.noteChange({ collection: 'projects', id: action.payload.id });
    if (clientChanged.match(action)) keeper.noteChange({ collection: 'clients', id: action.payload.id });
    if (sketchChanged.match(action)) keeper.noteChange({ collection: 'sketches', id: action.payload.id });
    if (pricesChanged.match(action)) keeper.noteChange('prices');
    if (settingsChanged.match(action)) keeper.noteChange('settings');
    return result;
  };
