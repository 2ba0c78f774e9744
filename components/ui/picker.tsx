import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import DropDownPicker, { type RenderListItemPropsInterface } from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { lettering, size, space, tint } from '@/constants/theme';

import type { Choice } from './choices';
import { Entry } from './entry';
import { Icon } from './icon';
import { Words } from './words';

type Props<T> = {
  label: string;
  choices: readonly Choice<T>[];
  value: T | undefined;
  onChoose: (value: T) => void;
};

/** One of many. The library's list has no roles and cannot scroll inside a page, so it opens as a modal of entries. */
export function Picker<T extends string>({ label, choices, value, onChoose }: Props<T>): ReactNode {
  const [open, setOpen] = useState(false);
  const { top, bottom, left, right } = useSafeAreaInsets();
  // The library keeps its list clear of the system bars on iOS only, where this padding is overridden.
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  const chosen = choices.find((choice) => choice.value === value);
  const renderChoice = ({ item, isSelected }: RenderListItemPropsInterface<T>): ReactNode => (
    <Entry
      title={item.label ?? ''}
      trail={isSelected && <Icon name="check" />}
      onPress={() => {
        setOpen(false);
        onChoose(item.value as T);
      }}
    />
  );
  return (
    <View style={styles.field}>
      <Words as="caption" aria-hidden>
        {label}
      </Words>
      <DropDownPicker<T>
        open={open}
        setOpen={setOpen}
        items={[...choices]}
        value={value ?? null}
        setValue={() => {}}
        placeholder="Choose"
        listMode="MODAL"
        // Otherwise it measures the window before it opens, which a modal has no need of.
        dropDownDirection="BOTTOM"
        modalTitle={label}
        modalProps={{ 'aria-label': label }}
        // On a phone the library's touchable passes on only the older name for a role.
        props={{
          role: 'button',
          accessibilityRole: 'button',
          'aria-label': `${label}: ${chosen?.label ?? 'choose'}`,
        }}
        renderListItem={(item) => <>{renderChoice(item)}</>}
        ArrowDownIconComponent={() => <Icon name="chevron-down" />}
        ArrowUpIconComponent={() => <Icon name="chevron-up" />}
        CloseIconComponent={() => (
          <View role="button" aria-label="Close" style={styles.close}>
            <Icon name="x" tone="textSoft" />
          </View>
        )}
        style={styles.box}
        textStyle={styles.text}
        modalTitleStyle={lettering.title}
        searchContainerStyle={styles.head}
        modalContentContainerStyle={[styles.modal, insets]}
        flatListProps={{
          contentContainerStyle: styles.list,
          // In the browser, a picker inside another list would leave scrolling and windowing to that one.
          renderScrollComponent: (props) => <ScrollView {...props} />,
          initialNumToRender: choices.length,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { minHeight: 48, paddingHorizontal: 12, borderColor: tint.rule, borderRadius: size.corner },
  text: { fontSize: lettering.body.fontSize, color: tint.text },
  close: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  head: { paddingLeft: space.md, borderBottomColor: tint.hairline },
  // The library only lets this grow, so a list longer than the screen would not scroll.
  modal: { flexShrink: 1, backgroundColor: tint.page },
  list: { width: '100%', maxWidth: size.readable, alignSelf: 'center', paddingHorizontal: space.md },
});
