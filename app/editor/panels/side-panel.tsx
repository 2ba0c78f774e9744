import type { ReactNode } from 'react';

import { Choices, type Choice } from '@/components/ui/choices';
import { useStable } from '@/components/ui/use-stable';
import { setEdge } from '@/lib/drawing/edits/finishes';
import type { SolvedSide } from '@/lib/drawing/shapes';
import type { EdgeKind } from '@/lib/model/piece';

import type { Editor } from '../use-editor';
import { EditorPad } from './editor-pad';
import { forSide, sideAfter, sideMeasures } from './side-measures';

const EDGES: Choice<EdgeKind>[] = [
  { value: 'plain', label: 'Plain' },
  { value: 'polished', label: 'Polished' },
  { value: 'mitre45', label: '45° mitre' },
  { value: 'backsplash', label: 'Splash' },
];

export function SidePanel({ editor, side }: { editor: Editor; side: SolvedSide }): ReactNode {
  const { id, edge } = side.segment;
  const step = (by: number): void => editor.select(sideAfter(editor, side, by));
  const finish = useStable(
    (kind: EdgeKind) =>
      kind !== edge &&
      editor.act(forSide(editor, side, (sideId) => setEdge(sideId, kind, editor.lastUsed.splashMm))),
  );
  return (
    <EditorPad
      editor={editor}
      subject={id}
      measures={sideMeasures(editor, side)}
      onNext={() => step(1)}
      onPrevious={() => step(-1)}
      more={{ label: 'More for this side', icon: 'more-horizontal', onPress: () => editor.open('more') }}
    >
      <Choices label="Edge" choices={EDGES} value={edge} onChoose={finish} />
    </EditorPad>
  );
}
