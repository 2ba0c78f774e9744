import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { holdTouches } from '@/components/ui/touch-hold';
import { serif, tint } from '@/constants/theme';

import { BackupScreen } from './backup/backup-screen';
import { RestoreScreen } from './backup/restore-screen';
import { EditorScreen } from './editor/editor-screen';
import { LaserScreen } from './laser/laser-screen';
import { ClientFormScreen } from './library/client-form-screen';
import { ClientScreen } from './library/client-screen';
import { ClientsScreen } from './library/clients-screen';
import { FolderScreen } from './library/folder-screen';
import { LibraryScreen } from './library/library-screen';
import { RectanglesScreen } from './lists/rectangles-screen';
import { StairScreen } from './lists/stair-screen';
import { PauseWhenCovered } from './pause-when-covered';
import { PriceFormScreen } from './prices/price-form-screen';
import { PricesScreen } from './prices/prices-screen';
import { MoveProjectScreen, NewProjectScreen } from './project/client-choice-screens';
import { ProjectScreen } from './project/project-screen';
import { QuoteScreen } from './quote/quote-screen';
import type { HomeRoutes, Routes } from './routes';
import { SendScreen } from './send/send-screen';
import { SettingsScreen } from './settings/settings-screen';
import { ShopRulesScreen } from './settings/shop-rules-screen';
import { SketchPadScreen } from './sketch/sketch-pad-screen';
import { SketchesScreen } from './sketch/sketches-screen';
import { SlabLayoutScreen } from './slab/slab-layout-screen';
import { SplashScreen } from './splash/splash-screen';

const Stack = createNativeStackNavigator<Routes>();
const TabBar = createBottomTabNavigator<HomeRoutes>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: tint.ink,
    background: tint.page,
    card: tint.surface,
    text: tint.text,
    border: tint.rule,
    notification: tint.fault,
  },
};

const tab = (label: string, icon: IconName): BottomTabNavigationOptions => ({
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? 'ink' : 'textFaint'} size={22} />,
});

function Home(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <TabBar.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: tint.textFaint,
        tabBarLabelStyle: { fontFamily: serif.regular, fontSize: 14, lineHeight: 18, fontWeight: 'normal' },
        tabBarStyle: { height: 60 + bottom, elevation: 0 },
      }}
    >
      <TabBar.Screen name="Library" component={LibraryScreen} options={tab('Library', 'folder')} />
      <TabBar.Screen name="Sketch" component={SketchesScreen} options={tab('Sketch', 'camera')} />
      <TabBar.Screen name="Prices" component={PricesScreen} options={tab('Prices', 'tag')} />
      <TabBar.Screen name="Settings" component={SettingsScreen} options={tab('Settings', 'settings')} />
    </TabBar.Navigator>
  );
}

// A swipe from the left would leave a canvas in the middle of a drag.
const CANVAS = { gestureEnabled: false };

export function Navigator(): ReactNode {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }} onStateChange={holdTouches}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <PauseWhenCovered>{children}</PauseWhenCovered>}
      >
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Clients" component={ClientsScreen} />
        <Stack.Screen name="Client" component={ClientScreen} />
        <Stack.Screen name="ClientForm" component={ClientFormScreen} />
        <Stack.Screen name="Folder" component={FolderScreen} />
        <Stack.Screen name="NewProject" component={NewProjectScreen} />
        <Stack.Screen name="MoveProject" component={MoveProjectScreen} />
        <Stack.Screen name="Project" component={ProjectScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={CANVAS} />
        <Stack.Screen name="Stair" component={StairScreen} />
        <Stack.Screen name="Rectangles" component={RectanglesScreen} />
        <Stack.Screen name="Splash" component={SplashScreen} options={CANVAS} />
        <Stack.Screen name="Quote" component={QuoteScreen} />
        <Stack.Screen name="PriceForm" component={PriceFormScreen} />
        <Stack.Screen name="Send" component={SendScreen} />
        <Stack.Screen name="SlabLayout" component={SlabLayoutScreen} options={CANVAS} />
        <Stack.Screen name="SketchPad" component={SketchPadScreen} options={CANVAS} />
        <Stack.Screen name="ShopRules" component={ShopRulesScreen} />
        <Stack.Screen name="Laser" component={LaserScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
