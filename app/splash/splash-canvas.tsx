import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarksView } from '@/components/canvas/marks-view';
import { ZoomCanvas } from '@/components/canvas/zoom-canvas';
import { Banner } from '@/components/ui/banner';
import { wordFinding } from '@/lib/drawing/checks/findings';
import { entryAt, splashFigure, wallBounds } from '@/lib/figure/editor/splash-figure';
import { middleOf } from '@/lib/geometry/box';
import type { Along } from '@/lib/model/work';
import type { Landmark } from '@/lib/parts/features';
import type { Wall } from '@/lib/parts/wall';

import { LandmarkTargets } from '../editor/landmark-targets';
import type { Send } from '../editor/use-editor';

type Props = {
  wall: Wall;
  selected: readonly Along[];
  onSelect: (entryId?: string) => void;
  /** Lies under the drawing. */
  children: ReactNode;
};

const MARGIN = 38;

export function SplashCanvas({ wall, selected, onSelect, children }: Props): ReactNode {
  const landmarks = wall.entries.map(({ kind, id, name, box }): Landmark => ({
    feature: { kind: kind === 'joint' ? 'seam' : 'cutout', id },
    name,
    at: middleOf(box),
  }));
  const activate: Send = (event) => {
    if (event.type === 'activate') onSelect(wall.entries.find(({ name }) => name === event.name)?.id);
  };
  return (
    <View style={styles.canvas}>
      {wall.faults.length > 0 && <Banner fault text={wordFinding(wall.faults[0])} />}
      <ZoomCanvas
        label={`Drawing of the splash on side ${wall.side.letter}`}
        bounds={wallBounds(wall)}
        margin={MARGIN}
        onTap={(at, view) => onSelect(entryAt(wall, view, at)?.id)}
      >
        {(view) => (
          <>
            <MarksView marks={splashFigure(wall, view, selected)} frame={view} />
            <LandmarkTargets landmarks={landmarks} view={view} send={activate} />
          </>
        )}
      </ZoomCanvas>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
