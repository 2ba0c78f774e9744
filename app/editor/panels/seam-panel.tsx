import type { ReactNode } from 'react';

import { countSeamFrom, moveSeam, turnCornerSeam } from '@/lib/drawing/edits/seams';
import { sideById } from '@/lib/drawing/station';
import type { Seam } from '@/lib/model/piece';
import { ANY_DISTANCE } from '@/lib/units/length';

import type { Editor } from '../use-editor';
import { EditorPad } from './editor-pad';
import { EndChoices } from './end-choices';
import { lengthMeasure } from './measures';
import { useTypedDistance } from './use-typed-distance';

export function SeamPanel({ editor, seam }: { editor: Editor; seam: Seam }): ReactNode {
  const { id, sideId, alongMm, fromEnd } = seam;
  const side = sideById(editor.finished.outline.sides, sideId);
  const { noteTyped, recount } = useTypedDistance(editor, id);
  const toSide = (): void => editor.select({ kind: 'side', id: sideId });
  const distance = {
    ...lengthMeasure('Distance', alongMm, (mm) => editor.apply(moveSeam(id, noteTyped(mm))), ANY_DISTANCE),
    caption: `Seam · ${alongMm === 0 ? 'at the corner of' : 'along'} side ${side.letter}`,
    spare: alongMm === 0 ? { label: 'Turn', onPress: () => editor.act(turnCornerSeam(id)) } : undefined,
  };
  return (
    <EditorPad
      editor={editor}
      subject={id}
      nextLabel="Done"
      measures={[distance]}
      onNext={toSide}
      onPrevious={toSide}
      more={{
        label: 'Delete this seam',
        icon: 'trash-2',
        onPress: () => editor.selected && void editor.remove(editor.selected),
      }}
    >
      <EndChoices
        side={side}
        fromEnd={fromEnd}
        onChoose={(end) => recount(countSeamFrom(id, end), (mm) => moveSeam(id, mm))}
      />
    </EditorPad>
  );
}
