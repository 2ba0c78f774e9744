import type { ReactNode } from 'react';

import type { SolvedSide } from '@/lib/drawing/shapes';
import { sideById } from '@/lib/drawing/station';

import type { Editor } from '../use-editor';
import { CornerPanel } from './corner-panel';
import { CutoutPanel } from './cutout-panel';
import { DiagonalPanel } from './diagonal-panel';
import { DrawPanel } from './draw-panel';
import { LegsPanel } from './legs-panel';
import { CornerNotchPanel, SideNotchPanel } from './notch-panels';
import { SeamPanel } from './seam-panel';
import { SidePanel } from './side-panel';
import { ToolHint } from './tool-hint';

/** The controls for the tool in hand and whatever is selected. */
export function Panel({ editor }: { editor: Editor }): ReactNode {
  const { tool, selected, finished } = editor;
  const { piece, outline, cutouts } = finished;
  const cornersOf = (ids: string[]): SolvedSide[] =>
    outline.sides.filter(({ segment }) => ids.includes(segment.id));

  if ('typing' in tool && tool.typing && !piece.closed) return <DrawPanel editor={editor} tool={tool} />;
  if (tool.name === 'dimension' && cornersOf(tool.cornerIds).length === 2)
    return <DiagonalPanel editor={editor} ends={cornersOf(tool.cornerIds)} />;
  if (tool.name !== 'select' || !selected) return <ToolHint editor={editor} />;

  const { kind, id } = selected.feature;
  const placed = cutouts.find(({ cutout }) => cutout.id === id);
  if (placed) return <CutoutPanel editor={editor} placed={placed} />;
  const seam = piece.seams.find((each) => each.id === id);
  if (seam) return <SeamPanel editor={editor} seam={seam} />;
  const diagonal = piece.diagonals.find((each) => each.id === id);
  if (diagonal) return <DiagonalPanel editor={editor} ends={cornersOf(diagonal.cornerIds)} id={id} />;

  const side = sideById(outline.sides, id);
  if (kind === 'corner' && side.cornerDeg !== undefined) {
    const Form = tool.form ? (tool.form === 'legs' ? LegsPanel : CornerNotchPanel) : CornerPanel;
    return <Form editor={editor} side={side} />;
  }
  return tool.form ? (
    <SideNotchPanel editor={editor} side={side} outward={tool.form === 'bump-out'} />
  ) : (
    <SidePanel editor={editor} side={side} />
  );
}
