import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FaultState from '../../components/common/FaultState';
import Glyph from '../../components/common/Glyph';
import Words from '../../components/common/Words';
import Page from '../../components/layout/Page';
import Row from '../../components/layout/Row';
import { space } from '../../config/tokens';
import { useDevice } from '../../hooks/useDevice';
import { usePalette } from '../../hooks/usePalette';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { toastProblem } from '../../utils/toasts';

/** A garage's own booking page, inside the app. */
export default function PartnerPage({ route }) {
  const { name, domain, url } = route.params;
  const { WebPage } = useDevice();
  const { card, muted } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [stage, setStage] = useState('loading');
  const message = `Couldn't open ${domain}.`;
  const retry = () => setStage(now => (now === 'failed' ? 'loading' : now));

  function fail() {
    setStage('failed');
    toastProblem(message, retry);
  }

  if (stage === 'failed') {
    return (
      <Page title={name}>
        <FaultState
          fault={{ kind: isOnline ? 'server' : 'offline', message }}
          offlineHint="The garage's booking page needs a connection."
          onRetry={retry}
        />
      </Page>
    );
  }
  return (
    <Page fixed title={name}>
      <Row gap="sm" style={[styles.address, { backgroundColor: card }]}>
        <Glyph name="web" size={16} color={muted} />
        <Words muted kind="detail" numberOfLines={1} style={styles.fill}>
          Opened from {domain}
        </Words>
        {stage === 'loading' && (
          <ActivityIndicator aria-label="Loading the page" color={muted} />
        )}
      </Row>
      <View style={[styles.fill, { marginBottom: bottom }]}>
        <WebPage
          url={url}
          title={`Booking page of ${name}`}
          onLoad={() => setStage(now => (now === 'loading' ? 'shown' : now))}
          onError={fail}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  address: { minHeight: 36, paddingHorizontal: space.lg },
  fill: { flex: 1 },
});
