import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../config/tokens';
import { useDriveBanner } from '../../hooks/useDriveAlerts';
import Column from '../layout/Column';
import AlertBanner from './AlertBanner';

/** Lies over every screen, sign-in included, so no warning is ever hidden. */
export default function DriveOverlay() {
  const { top } = useSafeAreaInsets();
  const { alerts, newestSpeech, dismiss } = useDriveBanner();
  useEffect(() => {
    if (newestSpeech) AccessibilityInfo.announceForAccessibility(newestSpeech);
  }, [newestSpeech]);

  return (
    alerts.length > 0 && (
      <Column style={[styles.overlay, { top }]}>
        <AlertBanner alerts={alerts} onDismiss={dismiss} />
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    marginTop: space.sm,
  },
});
