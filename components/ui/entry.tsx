import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, tint } from '@/constants/theme';

import { Tap } from './tap';
import { Words } from './words';

type Props = {
  title: string;
  /** The words are whole sentences, set plain and never cut short. */
  sentence?: boolean;
  /** Plain text, or `Words` for a part in another tone. */
  detail?: ReactNode;
  /** What a screen reader says; the title, unless that would leave something out. */
  label?: string;
  lead?: ReactNode;
  trail?: ReactNode;
  /** A second control, beside the row and not inside it. */
  aside?: ReactNode;
  onPress?: () => void;
  /** Makes the row a tick box. */
  ticked?: boolean;
};

/** A line of a list, closed by a hairline. */
export function Entry({
  title,
  sentence,
  detail,
  label,
  lead,
  trail,
  aside,
  onPress,
  ticked,
}: Props): ReactNode {
  const content = (
    <>
      {lead}
      <View style={styles.text}>
        <Words as={sentence ? 'body' : 'item'} numberOfLines={sentence ? undefined : 2}>
          {title}
        </Words>
        {detail ? (
          <Words as="detail" numberOfLines={sentence ? undefined : 3}>
            {detail}
          </Words>
        ) : null}
      </View>
      {trail}
    </>
  );
  return (
    <View style={styles.entry}>
      {onPress ? (
        <Tap
          label={label ?? title}
          role={ticked === undefined ? 'button' : 'checkbox'}
          aria-checked={ticked}
          onPress={onPress}
          style={styles.row}
        >
          {content}
        </Tap>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {aside}
    </View>
  );
}

/** Entries under a spaced caption. */
export function EntryGroup({ caption, children }: { caption?: string; children: ReactNode }): ReactNode {
  return (
    <View>
      {caption ? (
        <Words as="caption" style={styles.caption}>
          {caption}
        </Words>
      ) : null}
      <View style={styles.group}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: size.hairline,
    borderColor: tint.hairline,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 57,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  caption: { paddingVertical: space.sm },
  group: { borderTopWidth: size.hairline, borderColor: tint.hairline },
});
