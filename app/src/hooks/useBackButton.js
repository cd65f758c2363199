import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back button while the calling component is on screen. */
export function useBackButton(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  });
}
