import { moveCutout } from '@/lib/drawing/edits/cutouts';
import { moveCorner } from '@/lib/drawing/edits/outline';
import type { Feature } from '@/lib/drawing/feature';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { snapDraggedCorner } from '@/lib/drawing/snap';
import { sideById } from '@/lib/drawing/station';
import { isCircle } from '@/lib/drawing/templates';
import { sameFeature } from '@/lib/figure/editor/pick';
import { around } from '@/lib/geometry/loop';
import { dot, minus, plus, type Point } from '@/lib/geometry/point';
import { accept } from '@/lib/model/outcome';
import type { Piece } from '@/lib/model/piece';

import { cornerPanel } from '../panels/corner';
import { cutoutPanel } from '../panels/cutout';
import { diagonalPanel } from '../panels/diagonal';
import { notchPanel } from '../panels/notch';
import { seamPanel } from '../panels/seam';
import { sidePanel } from '../panels/side';
import type { Editor, EditorStep, ToolRules, Touch } from '../state';
import { edit, openSplash, propose, select, selectedIn, set } from '../steps';
import { chain } from '../typing';

/** A notch is smaller than a finger, so a tap means all of it. Once it is selected, a tap picks one of its edges or corners. */
function notchFirst({ notches }: Piece, tapped: Feature, selected: Feature | undefined): Feature {
  const notchOf = (feature?: Feature): string | undefined =>
    notches.find((notch) => [notch, ...notch.edges.slice(0, 3)].some(({ id }) => id === feature?.id))?.id;
  const id = notchOf(tapped);
  return id && id !== notchOf(selected) ? { kind: 'notch', id } : tapped;
}

/** The band lies just outside its side, short of the dimension line. */
function isOnSplash(side: SolvedSide, { at, reachMm }: Touch): boolean {
  const outsideMm = dot(minus(at, side.from), side.outward);
  return side.segment.edge === 'backsplash' && outsideMm > reachMm / 10 && outsideMm < reachMm / 2;
}

export const selectTool: ToolRules<'select'> = {
  panel: (editor) => {
    const landmark = selectedIn(editor);
    if (!landmark) return { hint: 'Take the Line tool to start drawing.' };
    const { piece, notched } = editor.cut;
    const { kind, id } = landmark.feature;
    const withId = <T extends { id: string }>(list: T[]): T => list.find((each) => each.id === id) as T;
    if (kind === 'cutout') return cutoutPanel(editor, withId(piece.cutouts), landmark);
    if (kind === 'seam') return seamPanel(editor, withId(piece.seams), landmark);
    if (kind === 'diagonal') return diagonalPanel(editor, withId(piece.diagonals).cornerIds, id);
    const placed = notched.notches.find(({ notch }) => notch.id === id);
    if (placed) return notchPanel(editor, placed, landmark);
    const side = sideById(notched.references, id);
    return (kind === 'corner' && side.cornerDeg !== undefined ? cornerPanel : sidePanel)(
      editor,
      side,
      landmark,
    );
  },
  // Only a second tap moves on to a neighbour. A first one on what Next has selected means just that.
  tap: ({ tapped, selected, cut }, touch) => {
    const feature = touch.pick({ selected: tapped ? selected : undefined });
    const again = feature?.kind === 'side' && sameFeature(feature, selected);
    if (again && isOnSplash(sideById(cut.notched.references, feature.id), touch))
      return openSplash(feature.id);
    return feature && chain(select(notchFirst(cut.piece, feature, selected)), set({ tapped: true }));
  },
};

/** `by` is how far the finger has come, in millimetres. */
export type DragEvent = {
  type: 'drag';
  phase: 'move' | 'drop' | 'cancel';
  feature: Feature;
  by: Point;
  reachMm: number;
};

/** Only the selected corner or cut-out follows a finger. From anywhere else a drag pans. */
export const canDrag = (
  { tool, selected, cut }: Pick<Editor, 'tool' | 'selected' | 'cut'>,
  feature: Feature,
): boolean =>
  tool.name === 'select' &&
  sameFeature(feature, selected) &&
  (feature.kind === 'cutout' ||
    (feature.kind === 'corner' &&
      !isCircle(cut.piece) &&
      cut.piece.segments.some(({ id }) => id === feature.id)));

export function dragSelected(
  editor: Editor,
  { phase, feature, by, reachMm }: DragEvent,
): EditorStep | undefined {
  const held = selectedIn(editor);
  if (phase === 'cancel' || !held || !canDrag({ ...editor, selected: held.feature }, feature))
    return undefined;
  if (feature.kind === 'cutout') {
    const moved = moveCutout(feature.id, plus(held.at, by));
    return phase === 'move' ? set({ dragged: moved }) : chain(select(feature), edit(moved));
  }
  const { sides } = editor.cut.outline;
  const { from, to, segment } = sideById(sides, feature.id);
  const neighbours = [around(sides, segment.order, -1).from, to];
  const dragged = moveCorner(feature.id, snapDraggedCorner(plus(from, by), neighbours, reachMm / 3));
  const showWhileAsking: EditorStep = (now) => accept(now.question ? { ...now, dragged } : now);
  return phase === 'move'
    ? set({ dragged })
    : chain(select(feature), propose(dragged, 'Move the corner'), showWhileAsking);
}
