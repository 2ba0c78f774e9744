import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Place } from '@/lib/editor/state';
import type { Piece } from '@/lib/model/piece';
import type { Project } from '@/lib/model/project';
import type { Settings } from '@/lib/model/settings';

/** A project's pieces on the other side of an edit, and where in the editor that edit was made. */
export type UndoStep = {
  pieces: Piece[];
  place?: Place;
  /** Undone with the edit, so that a typo is not offered again as a size used before. */
  lastUsed: Settings['lastUsed'];
  /** The step also changes the lists, unless they have been edited since. */
  lists?: Record<'from' | 'to', Project['lists']>;
};

/** One project's steps back and forward. Kept in memory only. */
export type UndoSteps = { projectId?: string; undo: UndoStep[]; redo: UndoStep[] };

export const NO_STEPS: UndoSteps = { undo: [], redo: [] };

export const undoSlice = createSlice({
  name: 'undoSteps',
  initialState: NO_STEPS,
  reducers: { undoStepsChanged: (_, { payload }: PayloadAction<UndoSteps>) => payload },
});

export const { undoStepsChanged } = undoSlice.actions;
