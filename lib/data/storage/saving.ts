import type { Middleware } from '@reduxjs/toolkit';

import { clientChanged } from '../library/clients';
import { pricesChanged } from '../quote/prices';
import { projectChanged } from '../project/projects';
import { settingsChanged } from '../settings';
import { sketchChanged } from '../sketch/sketches';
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
