import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';

/** Keeps the status bar readable once a hero has scrolled from under it. */
export default function NavyStatusBar() {
  const { top } = useSafeAreaInsets();
  const { hero } = usePalette();
  return (
    <View style={{ height: top, backgroundColor: hero }}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
    </View>
  );
}
