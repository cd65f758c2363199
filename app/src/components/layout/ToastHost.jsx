import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radius, shadow, size, space } from '../../config/tokens';
import { useBannerHeight } from '../../hooks/useDriveAlerts';
import { useIsCramped } from '../../hooks/useIsCramped';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import { hideToast } from '../../utils/toasts';
import ActionButton from '../common/ActionButton';
import Glyph from '../common/Glyph';
import Words from '../common/Words';
import Column from './Column';
import Row from './Row';

function ToastCard({ message, icon, onRetry }) {
  const styles = useSheet();
  const { page } = usePalette();
  const isCramped = useIsCramped();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Row role="status" style={[styles.card, isCramped && styles.stacked]}>
      {!isCramped && <Glyph name={icon} color={page} />}
      <Column fill={!isCramped}>
        <Words kind="strong" color={page}>
          {message}
        </Words>
      </Column>
      {onRetry && (
        <ActionButton
          label="Retry"
          look="lime"
          scale="small"
          onPress={() => {
            hideToast();
            onRetry();
          }}
        />
      )}
    </Row>
  );
}

const CARDS = {
  zoneAhead: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
  // The library draws this type, unseen, until the first toast.
  success: () => null,
};

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  // Under the title bar and any zone alert, so that it hides neither.
  const head = Math.max(size.driveTouch, useBannerHeight() + space.sm);
  return <Toast config={CARDS} topOffset={top + head} />;
}

const useSheet = themedSheet(palette => ({
  card: {
    width: '92%',
    minHeight: size.driveTouch,
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.text,
    ...shadow.raised,
  },
  stacked: {
    flexDirection: 'column',
    alignItems: 'stretch',
    padding: space.lg,
  },
}));
