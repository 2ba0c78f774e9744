import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { LIMITS } from '@/constants/limits';
import { framedInput, size, space, tint } from '@/constants/theme';

import { IconButton } from './button';
import { Icon } from './icon';

type Props = { label: string; query: string; onChange: (query: string) => void };

export function SearchBox({ label, query, onChange }: Props): ReactNode {
  return (
    <View style={styles.box}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={tint.textFaint}
        value={query}
        onChangeText={onChange}
        maxLength={LIMITS.textLength}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.6}
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon name="search" tone="textFaint" size={17} />
      </View>
      {query !== '' && (
        <IconButton
          icon="x"
          tone="textSoft"
          label="Clear search"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', marginTop: space.sm, marginBottom: space.md },
  input: { ...framedInput, paddingHorizontal: size.touch },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
