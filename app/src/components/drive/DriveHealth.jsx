import { StyleSheet } from 'react-native';
import { space } from '../../config/tokens';
import { useDeviceAccess } from '../../hooks/useDeviceAccess';
import { useDriveHealth } from '../../hooks/useDriveAlerts';
import { usePalette } from '../../hooks/usePalette';
import ActionButton from '../common/ActionButton';
import Glyph from '../common/Glyph';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { DRIVE_HEALTH_LOOKS } from './driveHealthLooks';

/** Says whether silence means that the road is clear. */
export default function DriveHealth({ destination, onlyTrouble }) {
  const palette = usePalette();
  const health = useDriveHealth();
  const { openSettings } = useDeviceAccess();
  if (!health) return null;

  const { icon, tone, title, advice } = DRIVE_HEALTH_LOOKS[health];
  if (onlyTrouble && !advice) return null;
  const { solid, onSolid } = palette[tone];
  const detail = advice ?? (destination && `To ${destination}`);
  const offersSettings = health === 'location';
  return (
    <Row
      role="status"
      aria-live="polite"
      gap="sm"
      style={[styles.strip, { backgroundColor: solid }]}
    >
      {!offersSettings && (
        <Glyph name={icon} size={advice ? 28 : 20} color={onSolid} />
      )}
      <Column fill gap={null}>
        <Words kind={advice ? 'largeTitle' : 'title'} color={onSolid}>
          {title}
        </Words>
        {detail && (
          <Words
            kind="detail"
            color={onSolid}
            numberOfLines={advice ? undefined : 2}
          >
            {detail}
          </Words>
        )}
      </Column>
      {offersSettings && (
        <ActionButton
          label="Settings"
          look="tonal"
          scale="small"
          onPress={openSettings}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
