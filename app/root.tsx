import Feather from '@expo/vector-icons/Feather';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Newsreader_600SemiBold } from '@expo-google-fonts/newsreader/600SemiBold';
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext, SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { CaptureHost } from '@/components/canvas/capture-host';
import { useAppDispatch, useAppSelector } from '@/components/records/store-hooks';
import { QuestionHost } from '@/components/sheets/questions';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { TouchHold } from '@/components/ui/touch-hold';
import { tint } from '@/constants/theme';
import { holdLink } from '@/lib/data/laser/link';
import { openLibrary } from '@/lib/data/storage/start';
import { createAppStore, type AppStore } from '@/lib/data/store';
import { laserDevices } from '@/lib/device/laser';
import { sendingDevices } from '@/lib/device/output/devices';
import { storageDevices } from '@/lib/device/storage/devices';

import { Navigator } from './navigator';
import { SlabWatch } from './slab/slab-watch';
import { SaveWatch } from './start/save-watch';
import { LibraryUnavailable, ScreenFailed } from './start/stop-pages';

type Props = { strip: ReactNode; children: ReactNode };

/**
 * Puts a strip under the status bar. The pages keep the whole screen and take the strip as safe area, because
 * keyboard avoidance misjudges a page that starts lower down.
 */
function TopStrip({ strip, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [measured, setMeasured] = useState(0);
  const { top, left, right } = insets;
  return (
    <View style={styles.fill}>
      <View
        onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.height)}
        style={[styles.strip, { top, left, right }]}
      >
        {strip}
      </View>
      <SafeAreaInsetsContext value={{ ...insets, top: top + measured }}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, strip: { position: 'absolute', zIndex: 1 } });

/** Hands the real devices to a new store, and starts reading the library. */
export function openStore(): AppStore {
  const store = createAppStore({
    ...storageDevices,
    ...sendingDevices,
    ...laserDevices,
    newId: randomUUID,
    now: () => new Date(),
  });
  void store.dispatch(openLibrary());
  return store;
}

void preventAutoHideAsync();
void setBackgroundColorAsync(tint.page);

/** The splash stays until the fonts and the library's manifest are in. */
function Opened(): ReactNode {
  const [fontsIn, fontFault] = useFonts({ Newsreader_500Medium, Newsreader_600SemiBold, ...Feather.font });
  const phase = useAppSelector((state) => state.library.phase);
  const ready = (fontsIn || fontFault !== null) && phase !== 'starting';
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  const dispatch = useAppDispatch();
  const meterId = useAppSelector((state) => state.settings.laserDeviceId);
  // With no remembered meter, Bluetooth is left alone and no permission is asked for.
  useEffect(() => (meterId ? dispatch(holdLink(meterId)) : undefined), [dispatch, meterId]);
  if (!ready) return null;
  if (phase !== 'open') return <LibraryUnavailable cause={phase} />;
  return (
    <ErrorBoundary fallback={(reset) => <ScreenFailed onBack={reset} />}>
      <CaptureHost />
      <TouchHold>
        <QuestionHost>
          <SlabWatch />
          <TopStrip strip={<SaveWatch />}>
            <Navigator />
          </TopStrip>
        </QuestionHost>
      </TouchHold>
    </ErrorBoundary>
  );
}

export function Root({ store }: { store: AppStore }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <StatusBar style="dark" />
          <Opened />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
