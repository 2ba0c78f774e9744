import { selectionAsync } from 'expo-haptics';

export function tick(): void {
  void selectionAsync();
}
