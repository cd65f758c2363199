import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../config/tokens';
import { useBannerLayout, useDriveBanner } from '../../hooks/useDriveAlerts';
import Column from '../layout/Column';
import AlertBanner from './AlertBanner';

function ScreenHead({ children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Column style={[styles.overlay, { top }]} onLayout={useBannerLayout()}>
      {children}
    </Column>
  );
}

/** Lies over every screen, sign-in included, so no warning is ever hidden. */
export default function DriveOverlay() {
  const { alerts, newestSpeech, dismiss } = useDriveBanner();
  useEffect(() => {
    if (newestSpeech) AccessibilityInfo.announceForAccessibility(newestSpeech);
  }, [newestSpeech]);

  return (
    alerts.length > 0 && (
      <ScreenHead>
        <AlertBanner alerts={alerts} onDismiss={dismiss} />
      </ScreenHead>
    )
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    paddingTop: space.sm,
  },
});
