import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { space, tint } from '@/constants/theme';

type Props<Row> = {
  /** Undefined while they are being read. */
  rows: Row[] | undefined;
  fault?: string;
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement | null;
  entry: (row: Row) => ReactElement;
};

/** Draws only the rows near the screen, so a list of thousands opens at once. */
export function RowList<Row extends { id: string }>({
  rows,
  fault,
  header,
  footer,
  empty,
  entry,
}: Props<Row>): ReactNode {
  const reading = <ActivityIndicator aria-label="Reading the list" color={tint.ink} style={styles.reading} />;
  return (
    <>
      {fault && <Banner fault text={fault} />}
      <FlatList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => entry(item)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={fault ? null : rows ? empty : reading}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  footer: { paddingTop: space.md },
  reading: { padding: space.xl },
});
