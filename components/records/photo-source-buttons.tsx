import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { space, tint } from '@/constants/theme';
import { CAMERA_REFUSED, type PhotoSource } from '@/lib/data/storage/devices';
import type { Outcome } from '@/lib/model/outcome';

import { useQuestions } from '../sheets/questions';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

type Props = { onPick: (source: PhotoSource) => Promise<Outcome<unknown>> };

const OPEN_SETTINGS = { label: 'Open settings', onPress: () => void Linking.openSettings() };

/** The camera and the photo library, side by side. A refusal is explained below them, and the other still works. */
export function PhotoSourceButtons({ onPick }: Props): ReactNode {
  const navigation = useNavigation();
  const { report } = useQuestions();
  const view = useRef<View>(null);
  const [busy, setBusy] = useState(false);
  const [fault, setFault] = useState<string>();
  const pick = async (source: PhotoSource): Promise<void> => {
    setBusy(true);
    setFault(undefined);
    const outcome = await onPick(source).finally(() => setBusy(false));
    // An import takes a while, and the user may have gone on to another step or screen.
    if (!view.current || !navigation.isFocused()) report(outcome);
    else if (!outcome.ok) setFault(outcome.reason);
  };
  return (
    <View ref={view} style={styles.sources}>
      <View style={styles.row}>
        <Button grow label="Take photo" icon="camera" disabled={busy} onPress={() => void pick('camera')} />
        <Button grow label="Choose photo" icon="image" disabled={busy} onPress={() => void pick('library')} />
      </View>
      {busy && <ActivityIndicator aria-label="Adding the photo" color={tint.ink} />}
      {fault && <Banner fault text={fault} action={fault === CAMERA_REFUSED ? OPEN_SETTINGS : undefined} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { alignSelf: 'stretch', gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
});
