import { accept, refuse, type Outcome } from '@/lib/model/outcome';
import type { Project } from '@/lib/model/project';
import type { Quote } from '@/lib/model/quote';
import { drawingContent } from '@/lib/parts/content';
import { cutPiece } from '@/lib/parts/cut-piece';

import { checkLimits } from '../storage/limits';
import { recordChanged } from '../storage/slice';
import type { Thunk } from '../store';

function withStaleness(quote: Quote, was: string, now: string): Quote {
  const drawing = quote.stale ? quote.drawing : was;
  const stale = drawing !== now;
  return stale === quote.stale ? quote : { ...quote, drawing, stale };
}

/** How far the project has come with the drawing that it now has. */
export function statusOf(project: Project): Project['status'] {
  const { pieces, sentDrawing } = project;
  const quote = project.quote?.stale ? undefined : project.quote;
  if (quote?.acceptedAt) return 'accepted';
  if (quote?.sentAt || (sentDrawing && sentDrawing === drawingContent(project))) return 'sent';
  if (quote) return 'quoted';
  const closed = pieces.length > 0 && pieces.every((piece) => cutPiece(piece, project).outline.closed);
  return closed ? 'measured' : 'draft';
}

/** A drawing change makes the quote stale and takes the status back, until the drawing is again what it was. */
function applyStatusRule(before: Project, after: Project): Project {
  const [was, now] = [drawingContent(before), drawingContent(after)];
  const sentDrawing =
    before.status === 'sent' ? was : before.status === 'quoted' ? undefined : after.sentDrawing;
  if (was === now) return after.status === before.status ? after : { ...after, sentDrawing };
  const changed = { ...after, sentDrawing, quote: after.quote && withStaleness(after.quote, was, now) };
  return { ...changed, status: statusOf(changed) };
}

/** The one way to change an open project: it applies the limits and the status rule, and the result is saved. */
export const changeProject =
  (projectId: string, change: (project: Project) => Outcome<Project>): Thunk<Outcome<Project>> =>
  (dispatch, getState, { now }) => {
    const before = getState().projects[projectId];
    if (!before) return refuse('This project is no longer open.');
    const changed = change(before);
    if (!changed.ok || changed.value === before) return changed;
    const checked = checkLimits(before, changed.value);
    if (!checked.ok) return checked;
    const after = { ...applyStatusRule(before, checked.value), updatedAt: now().toISOString() };
    dispatch(recordChanged({ collection: 'projects', record: after }));
    return accept(after);
  };
