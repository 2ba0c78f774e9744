import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import type { SlabSize } from '@/lib/model/quote';
import type { Part } from '@/lib/parts/part';
import { countSlabs } from '@/lib/slab/count';
import { counted } from '@/lib/units/count';
import { sizeText } from '@/lib/units/length';

/** Two fit side by side on the smallest phone. */
const SLAB_WIDTH = 158;
const MOST_SHOWN = 12;
const ROOM_FOR_NUMBER = { width: 28, height: 15 };

/** The slabs that were counted, each with the rectangles of its parts. */
export function SlabEstimate({ parts, slabMm }: { parts: Part[]; slabMm: SlabSize }): ReactNode {
  const { slabs, tooLarge } = countSlabs(parts, slabMm);
  const scale = SLAB_WIDTH / Math.max(...slabMm);
  const slabSize = sizeText(...slabMm);
  return (
    <View style={styles.estimate}>
      <View style={styles.slabs}>
        {slabs.slice(0, MOST_SHOWN).map((blanks, index) => (
          <View
            key={blanks[0].part.number}
            accessible
            role="img"
            aria-label={`Slab ${index + 1}: ${blanks.map(({ part }) => part.number).join(', ')}`}
            style={[styles.slab, { height: Math.min(...slabMm) * scale + 2 * size.hairline }]}
          >
            {blanks.map(({ part: { number }, ...mm }) => {
              const [left, top, width, height] = [mm.x, mm.y, mm.width, mm.height].map(
                (each) => each * scale,
              );
              return (
                <View key={number} style={[styles.blank, { left, top, width, height }]}>
                  {width >= ROOM_FOR_NUMBER.width && height >= ROOM_FOR_NUMBER.height && (
                    <Words as="caption" tone="ink" allowFontScaling={false} style={styles.number}>
                      {number}
                    </Words>
                  )}
                </View>
              );
            })}
          </View>
        ))}
      </View>
      {tooLarge.length > 0 ? (
        <Words as="detail" tone="fault">
          {`Too large for a slab of ${slabSize}: ${[...new Set(tooLarge.map(({ name }) => name))].join(', ')}. Add a seam, or type the number of slabs.`}
        </Words>
      ) : (
        <Words as="detail">
          {`An estimate: ${counted(slabs.length, 'slab')} of ${slabSize}. Each part counts as a rectangle, either way round and 5 mm from the next. Veins may need more.`}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  estimate: { gap: space.sm },
  slabs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  slab: {
    width: SLAB_WIDTH + 2 * size.hairline,
    borderWidth: size.hairline,
    borderColor: tint.rule,
    backgroundColor: tint.surface,
  },
  blank: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.hairline,
    borderColor: tint.ink,
    backgroundColor: tint.wash,
  },
  number: { letterSpacing: 0, lineHeight: 13 },
});
