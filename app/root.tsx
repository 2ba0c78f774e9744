import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Newsreader_600SemiBold } from '@expo-google-fonts/newsreader/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { CaptureHost } from '@/components/canvas/capture-host';
import { CatchThrow } from '@/components/ui/catch-throw';
import { LaserLink } from '@/components/laser/laser-link';
import { QuestionHost } from '@/components/sheets/questions';
import { useAppSelector } from '@/components/records/store-hooks';
import { TouchHold } from '@/components/ui/touch-hold';
import { tint } from '@/constants/theme';
import { openLibrary } from '@/lib/data/storage/start';
import { createAppStore, type AppStore } from '@/lib/data/store';
import { storageDevices } from '@/lib/device/storage/devices';
import { laserDevices } from '@/lib/device/laser';
import { sendingDevices } from '@/lib/device/output/devices';

import { Navigator } from './navigator';
import { SaveWatch } from './start/save-watch';
import { LibraryShut, ScreenFailed } from './start/stop-pages';
import { TopStrip } from './start/top-strip';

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
  if (!ready) return null;
  if (phase !== 'open') return <LibraryShut cause={phase} />;
  return (
    <CatchThrow instead={(reset) => <ScreenFailed onBack={reset} />}>
      <CaptureHost />
      <LaserLink />
      <TouchHold>
        <QuestionHost>
          <TopStrip strip={<SaveWatch />}>
            <Navigator />
          </TopStrip>
        </QuestionHost>
      </TouchHold>
    </CatchThrow>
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
