import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Tap } from '@/components/ui/tap';
import { Words } from '@/components/ui/words';
import { framed, space, tint } from '@/constants/theme';
import type { Template } from '@/lib/drawing/templates';
import type { Project } from '@/lib/model/project';

export type ListRoute = 'Stair' | 'Rectangles';
type Start = Template | ListRoute;

/** `firstFor` is the type of project that most often starts with it. */
const TILES: { template: Start; label: string; d: string; firstFor?: Project['kind'] }[] = [
  { template: 'rectangle', label: 'Rectangle', d: 'M3 10h42v16H3z' },
  { template: 'l-shape', label: 'L-shape', d: 'M5 3h38v11H16v19H5z' },
  { template: 'u-shape', label: 'U-shape', d: 'M4 3h40v30H34V13H14v20H4z' },
  { template: 'circle', label: 'Circle', d: 'M9 18a15 15 0 1 0 30 0a15 15 0 1 0-30 0z' },
  { template: 'polygon', label: 'Polygon', d: 'M15.5 3h17l8.5 15l-8.5 15h-17L7 18z' },
  { template: 'freeform', label: 'Freeform', d: 'M5 31V5h24l14 12v14H28' },
  {
    template: 'Rectangles',
    label: 'List of rectangles',
    d: 'M4 3h40v7H4zM4 14.5h28v7H4zM4 26h35v7H4z',
    firstFor: 'window',
  },
  { template: 'Stair', label: 'Stair', d: 'M4 33V23h13V13h13V3h14v30z', firstFor: 'staircase' },
];

export function TemplateTiles({
  kind,
  onChoose,
}: {
  kind: Project['kind'];
  onChoose: (start: Start) => void;
}): ReactNode {
  const tiles = [...TILES].sort((a, b) => Number(b.firstFor === kind) - Number(a.firstFor === kind));
  return (
    <View style={styles.tiles}>
      {tiles.map(({ template, label, d }) => (
        <Tap key={template} label={label} onPress={() => onChoose(template)} style={styles.tile}>
          <Svg width={48} height={36} aria-hidden>
            <Path
              d={d}
              fill={template === 'freeform' ? 'none' : tint.wash}
              stroke={tint.ink}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </Svg>
          <Words as="control" maxFontSizeMultiplier={1.2} style={styles.label}>
            {label}
          </Words>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 12,
    ...framed,
  },
  label: { textAlign: 'center' },
});
