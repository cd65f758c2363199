import { View } from 'react-native';

export default function BrowserMap({ style }) {
  return <View style={style} />;
}
