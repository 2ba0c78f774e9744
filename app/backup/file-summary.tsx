import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/ui/words';
import { size, space, tint } from '@/constants/theme';
import type { Counts } from '@/lib/data/backup/format';
import { writeCount } from '@/lib/units/length';

const CAPTIONS: [keyof Counts, string][] = [
  ['clients', 'Clients'],
  ['projects', 'Projects'],
  ['sketches', 'Sketches'],
  ['prices', 'Prices'],
  ['files', 'Photos and files'],
];

type Props = { title: string; detail: string; counts: Counts };

/** What a backup holds. */
export function FileSummary({ title, detail, counts }: Props): ReactNode {
  return (
    <>
      <View style={styles.titles}>
        <Words as="title" role="heading" aria-level={2} numberOfLines={3}>
          {title}
        </Words>
        <Words as="detail">{detail}</Words>
      </View>
      <View style={styles.counts}>
        {CAPTIONS.map(([kind, caption]) => (
          <View
            key={kind}
            accessible
            role="group"
            aria-label={`${caption}: ${counts[kind]}`}
            style={styles.count}
          >
            <Words as="numeral">{writeCount(counts[kind])}</Words>
            <Words as="caption">{caption}</Words>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: space.xs },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    paddingVertical: 12,
    borderTopWidth: size.hairline,
    borderBottomWidth: size.hairline,
    borderColor: tint.hairline,
  },
  count: { minWidth: '33%', paddingRight: space.sm },
});
