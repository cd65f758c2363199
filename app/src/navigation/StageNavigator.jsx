import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Portal } from 'react-native-paper';
import DriveOverlay from '../components/drive/DriveOverlay';
import DriveStrip from '../components/drive/DriveStrip';
import DriveSummary from '../components/drive/DriveSummary';
import FeedbackOffer from '../components/feedback/FeedbackOffer';
import { usePalette } from '../hooks/usePalette';
import { ROUTES_BY_STAGE } from './routes';
import { useIncomingLinks } from './useIncomingLinks';

const { Navigator, Screen } = createNativeStackNavigator();

export default function StageNavigator({ stage }) {
  const palette = usePalette();
  const navigation = useNavigationContainerRef();
  const followLink = useIncomingLinks(navigation, stage);
  const theme = {
    ...DefaultTheme,
    dark: palette.isNight,
    colors: { ...DefaultTheme.colors, background: palette.page },
  };

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={followLink}
      onStateChange={followLink}
    >
      {/* Sheets open here: able to navigate, and never over a zone warning. */}
      <Portal.Host>
        <Navigator screenOptions={{ headerShown: false }}>
          {ROUTES_BY_STAGE[stage].map(({ name, component }) => (
            <Screen key={name} name={name} component={component} />
          ))}
        </Navigator>
        {stage === 'app' ? <DriveSummary /> : <DriveStrip />}
        {stage === 'app' && <FeedbackOffer />}
      </Portal.Host>
      <DriveOverlay />
    </NavigationContainer>
  );
}
