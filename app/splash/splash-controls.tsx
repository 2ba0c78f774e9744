import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberPad } from '@/components/measure/number-pad';
import { IconButton } from '@/components/ui/button';
import { Chip, Choices } from '@/components/ui/choices';
import { ToolButton, ToolStrip } from '@/components/ui/tool-strip';
import { framed, space } from '@/constants/theme';
import {
  addToWall,
  selectOnWall,
  splashPanel,
  STOPS,
  type SplashPanel,
  type SplashSource,
  type SplashState,
} from '@/lib/editor/splash-panel';
import type { PadEvent, Step } from '@/lib/editor/typing';
import { stoneOf } from '@/lib/parts/stone';
import type { Wall, WallEntry } from '@/lib/parts/wall';

type Props = {
  wall: Wall;
  panel: SplashPanel;
  state: SplashState;
  send: (event: PadEvent) => void;
  run: (stepFor: (source: SplashSource, state: SplashState) => Step<SplashState> | undefined) => void;
  onStone: () => void;
  onDelete: (entry: WallEntry) => void;
};

const CORNERS = [
  { value: false, label: 'From left' },
  { value: true, label: 'From right' },
];

export function SplashTools({
  panel: { counted },
  state,
  run,
}: Pick<Props, 'panel' | 'state' | 'run'>): ReactNode {
  return (
    <ToolStrip role="toolbar">
      <ToolButton label="Size" icon="maximize-2" on={!counted} onPress={() => run(() => selectOnWall())} />
      <ToolButton
        label="Stops"
        icon="minimize-2"
        on={state.selected === STOPS}
        onPress={() => run(() => selectOnWall(STOPS))}
      />
      <ToolButton
        label="Add joint"
        icon="scissors"
        onPress={() => run((source) => addToWall(source, 'joint'))}
      />
      <ToolButton
        label="Add socket"
        icon="plus-square"
        onPress={() => run((source) => addToWall(source, 'socket'))}
      />
    </ToolStrip>
  );
}

export function SplashPad({
  wall,
  panel: { pad, entry, counted },
  state,
  send,
  run,
  onStone,
  onDelete,
}: Props): ReactNode {
  const { material = 'not given' } = stoneOf(wall.splash, wall.cut.stone);
  return (
    <View style={styles.panel}>
      <NumberPad pad={pad} typing={state.typing} send={send}>
        <View style={styles.row}>
          {counted ? (
            <View style={styles.corners}>
              <Choices
                label="Counted from"
                choices={CORNERS}
                value={counted.fromRight}
                onChoose={(right) => run((source, now) => splashPanel(source, now).counted?.choose(right))}
              />
            </View>
          ) : (
            <Chip label={`Material: ${material}`} onPress={onStone} />
          )}
          {entry && (
            <IconButton
              icon="trash-2"
              label={`Delete ${entry.name.toLowerCase()}`}
              onPress={() => onDelete(entry)}
              style={framed}
            />
          )}
        </View>
      </NumberPad>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 12, paddingVertical: space.sm },
  row: { flexDirection: 'row', gap: 6 },
  corners: { flex: 1 },
});
