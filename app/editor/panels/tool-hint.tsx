import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, Choices, type Choice } from '@/components/ui/choices';
import { Words } from '@/components/ui/words';
import { size, space } from '@/constants/theme';

import { closeDrawing } from '../close-drawing';
import type { Editor, Tool } from '../use-editor';

const CUTOUTS: Choice<(Tool & { name: 'cutout' })['kind']>[] = [
  { value: 'sink-and-tap', label: 'Sink + tap' },
  { value: 'sink', label: 'Sink' },
  { value: 'hob', label: 'Hob' },
  { value: 'hole', label: 'Hole' },
];

function hintFor({ tool, finished: { piece } }: Editor): string {
  const drawing = tool.name === 'line' || tool.name === 'arc';
  if (piece.segments.length === 0)
    return drawing
      ? tool.start
        ? 'Tap the next corner.'
        : 'Tap the first corner.'
      : 'Take the Line tool to start drawing.';
  if (drawing && !piece.closed) return 'Tap the next corner, or the first one to close.';
  switch (tool.name) {
    case 'line':
      return 'Tap a side to split it, or an arc to straighten it.';
    case 'arc':
      return 'Tap a side to curve it.';
    case 'dimension':
      return tool.cornerIds.length === 1
        ? 'Tap the second corner.'
        : 'Tap two corners to measure between them.';
    case 'cutout':
      return 'Tap the front edge, where it goes.';
    case 'seam':
      return 'Tap a side or an inside corner.';
    case 'square':
      return 'Tap the corner that is square. The others will give.';
    case 'delete':
      return 'Tap what should go. You will be asked first.';
    case 'select':
      return 'Tap a side, a corner or a cut-out.';
  }
}

/** Stands in for the keypad while a tool waits for a tap, and gives the drawing the room. */
export function ToolHint({ editor }: { editor: Editor }): ReactNode {
  const { tool, finished } = editor;
  return (
    <View style={styles.hint}>
      <Words tone="textSoft" role="status" maxFontSizeMultiplier={1.2} style={styles.text}>
        {hintFor(editor)}
      </Words>
      {tool.name === 'cutout' && (
        <Choices
          label="Kind of cut-out"
          choices={CUTOUTS}
          value={tool.kind}
          onChoose={(kind) => editor.take({ ...tool, kind })}
        />
      )}
      {(tool.name === 'line' || tool.name === 'arc') && !finished.piece.closed && (
        <ChipRow>
          <Chip label="Type the sides" onPress={() => editor.take({ ...tool, typing: true })} />
          <Chip label="Close the outline" onPress={() => void closeDrawing(editor)} />
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { gap: space.xs, minHeight: 2 * size.touch + space.xs },
  text: { minHeight: size.touch, textAlignVertical: 'center', paddingTop: space.xs },
});
