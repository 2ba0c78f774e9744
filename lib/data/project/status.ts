import type { Project } from '@/lib/model/project';
import type { Quote } from '@/lib/model/quote';
import { drawingContent } from '@/lib/parts/content';
import { cutPiece } from '@/lib/parts/cut-piece';

function withStaleness(quote: Quote, was: string, now: string): Quote {
  const drawing = quote.stale ? quote.drawing : was;
  const stale = drawing !== now;
  return stale === quote.stale ? quote : { ...quote, drawing, stale };
}

/** How far the project has come with the drawing that it now has. */
function statusOf(project: Project): Project['status'] {
  const { pieces, sentDrawing } = project;
  const quote = project.quote?.stale ? undefined : project.quote;
  if (quote?.acceptedAt) return 'accepted';
  if (quote?.sentAt || (sentDrawing && sentDrawing === drawingContent(project))) return 'sent';
  if (quote) return 'quoted';
  const closed = pieces.length > 0 && pieces.every((piece) => cutPiece(piece, project).outline.closed);
  return closed ? 'measured' : 'draft';
}

/** A drawing change makes the quote stale and takes the status back, until the drawing is again what it was. */
export function applyStatusRule(before: Project, after: Project): Project {
  const [was, now] = [drawingContent(before), drawingContent(after)];
  const sentDrawing =
    before.status === 'sent' ? was : before.status === 'quoted' ? undefined : after.sentDrawing;
  if (was === now) return after.status === before.status ? after : { ...after, sentDrawing };
  const changed = { ...after, sentDrawing, quote: after.quote && withStaleness(after.quote, was, now) };
  return { ...changed, status: statusOf(changed), drawingRevision: before.drawingRevision + 1 };
}
