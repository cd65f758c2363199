import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

/** Supplies what a phone has built in and react-native-web lacks. */
export async function prepareBrowser() {
  enableScreens();
  // The bottom sheet's text input calls this on blur.
  TextInput.State.currentlyFocusedInput = () =>
    TextInput.State.currentlyFocusedField();
  const iconFont = new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`);
  document.fonts.add(await iconFont.load());
}
