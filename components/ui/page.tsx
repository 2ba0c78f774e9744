import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, tint } from '@/constants/theme';

import { IconButton } from './button';
import { Icon } from './icon';
import { Tap } from './tap';
import { Words } from './words';

type Props = {
  title: string;
  caption?: ReactNode;
  /** A tab's own page: a large title and no way back. */
  home?: boolean;
  onBack?: () => void;
  /** Makes the title a button, with this label. */
  menu?: { label: string; onPress: () => void };
  actions?: ReactNode;
  /** Lies under the title. */
  tabs?: ReactNode;
  /** Stays at the bottom, under the thumb. */
  bar?: ReactNode;
  /** `scroll` pads and scrolls the content; `list` leaves scrolling to a FlatList; `full` gives it the whole width. */
  body?: 'scroll' | 'list' | 'full';
  children: ReactNode;
};

export function Page({
  title,
  caption,
  home,
  onBack,
  menu,
  actions,
  tabs,
  bar,
  body = 'scroll',
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: home ? 0 : bottom,
  };
  const titles = (
    <>
      <View style={styles.titleLine}>
        <Words
          as={home ? 'display' : 'title'}
          role={menu ? undefined : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Words>
        {menu && <Icon name="chevron-down" size={16} />}
      </View>
      {caption ? (
        <Words as="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} style={menu && styles.tight}>
          {caption}
        </Words>
      ) : null}
    </>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, insets]}>
        <View style={!home && styles.ruled}>
          <View style={[styles.head, home && styles.homeHead, body !== 'full' && styles.readable]}>
            {!home && (
              <IconButton icon="chevron-left" label="Go back" onPress={onBack ?? navigation.goBack} />
            )}
            {menu ? (
              <Tap {...menu} style={styles.titles}>
                {titles}
              </Tap>
            ) : (
              <View style={styles.titles}>{titles}</View>
            )}
            {actions}
          </View>
          {tabs}
        </View>
        {body === 'scroll' ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.readable, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, body === 'list' && [styles.readable, styles.gutter]]}>{children}</View>
        )}
        {bar && (
          <View style={styles.bar}>
            <View style={[styles.readable, styles.gutter, styles.barRow]}>{bar}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: tint.page },
  fill: { flex: 1 },
  titles: { flex: 1, justifyContent: 'center' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flexShrink: 1 },
  tight: { letterSpacing: 0.6 },
  readable: { width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  gutter: { paddingHorizontal: space.md },
  ruled: { borderBottomWidth: size.hairline, borderColor: tint.hairline },
  head: { flexDirection: 'row', alignItems: 'center', minHeight: 54, paddingHorizontal: space.xs },
  homeHead: { paddingHorizontal: space.md, paddingTop: space.md, gap: space.sm },
  content: { padding: space.md, paddingBottom: space.xl, gap: space.md },
  bar: { borderTopWidth: size.hairline, borderColor: tint.rule, backgroundColor: tint.surface },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm + space.xs },
});
