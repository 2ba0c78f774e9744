import { BackHandler } from 'react-native';

/** Takes over Android's back key until the returned function is called. */
export function watchBackKey(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
