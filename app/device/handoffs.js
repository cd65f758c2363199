// Jobs that the system or another app takes over.
import { Linking, Platform, Share } from 'react-native';
import InAppReview from 'react-native-in-app-review';

function directionsUrl({ lat, lng, label }) {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${point}&dirflg=d`;
  }
  // A geo link goes to the driver's own maps app. Brackets enclose its label.
  const name = encodeURIComponent(label.replace(/[()]/g, ''));
  return `geo:${point}?q=${point}(${name})`;
}

export const directions = {
  open: async place => Linking.openURL(directionsUrl(place)),
};

export const share = { text: async message => Share.share({ message }) };

export const review = {
  async request() {
    if (InAppReview.isAvailable()) await InAppReview.RequestInAppReview();
  },
};
