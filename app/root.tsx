import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Newsreader_600SemiBold } from '@expo-google-fonts/newsreader/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { CaptureHost } from '@/components/capture-host';
import { LaserLink } from '@/components/laser/laser-link';
import { QuestionHost } from '@/components/questions';
import { createAppStore } from '@/lib/data/store';
import { keepingDevices } from '@/lib/device/keeping';
import { laserDevices } from '@/lib/device/laser';
import { sendingDevices } from '@/lib/device/sending';

import { Navigator } from './navigator';

const store = createAppStore({
  ...keepingDevices,
  ...sendingDevices,
  ...laserDevices,
  newId: randomUUID,
  now: () => new Date(),
});

export function Root(): ReactNode {
  const [fontsIn] = useFonts({ Newsreader_500Medium, Newsreader_600SemiBold, ...Feather.font });
  if (!fontsIn) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <StatusBar style="dark" />
          <CaptureHost />
          <LaserLink />
          <QuestionHost>
            <Navigator />
          </QuestionHost>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
