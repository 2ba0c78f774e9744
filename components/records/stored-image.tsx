import { Image, type ImageContentFit } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { tint } from '@/constants/theme';
import { locateFile } from '@/lib/data/storage/library';

import { useAppDispatch } from './store-hooks';
import { Icon } from '../ui/icon';

type Props = { path: string; label: string; fit?: ImageContentFit; style?: StyleProp<ViewStyle> };

/** A photo from the file store, at the size that `style` gives it. */
export function StoredImage({ path, label, fit = 'cover', style }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ path: string; uri?: string }>();
  useEffect(() => {
    dispatch(locateFile(path)).then(
      (uri) => setFound({ path, uri }),
      () => setFound({ path }),
    );
  }, [dispatch, path]);
  const uri = found?.path === path ? found.uri : undefined;
  const missing = found?.path === path && !uri;
  return (
    <View role="img" aria-label={missing ? `${label} (file missing)` : label} style={[styles.frame, style]}>
      {missing && <Icon name="alert-triangle" tone="fault" />}
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit={fit}
          cachePolicy="memory"
          onError={() => setFound({ path })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tint.wash,
    pointerEvents: 'none',
  },
});
