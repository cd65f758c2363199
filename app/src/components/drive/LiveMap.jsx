import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DRIVE_TEXT_GROWTH, size, space } from '../../config/tokens';
import { useDrive } from '../../hooks/useDrive';
import { useBannerHeight } from '../../hooks/useDriveAlerts';
import { useFollowCamera } from '../../hooks/useFollowCamera';
import { GrowthLimit } from '../common/GrowthLimit';
import RoundButton from '../common/RoundButton';
import Column from '../layout/Column';
import MapKey from '../map/MapKey';
import ZoneMap from '../map/ZoneMap';
import DriveDock from './DriveDock';

// Kept through a drive, so that the usual banner does not shift the car.
const ROOM_FOR_BANNER = 170;
// The whole dock, the zoom buttons and the tab bar's bubble.
const ROOM_FOR_CONTROLS = 410;

export default function LiveMap({ onStart }) {
  const { top } = useSafeAreaInsets();
  const { isDriving, vehicle, trip } = useDrive();
  const camera = useFollowCamera();
  const { recentre } = camera;
  const [dockHeight, setDockHeight] = useState(0);
  const [height, setHeight] = useState(Infinity);
  const bannerHeight = useBannerHeight();
  const isCramped =
    bannerHeight > 0 && height - top - bannerHeight < ROOM_FOR_CONTROLS;
  const head = Math.max(bannerHeight, isDriving ? ROOM_FOR_BANNER : size.touch);
  const padding = useMemo(
    () => ({
      top: top + head,
      bottom: dockHeight + size.tabClearance,
      left: 0,
      right: 0,
    }),
    [top, head, dockHeight],
  );
  useEffect(() => {
    if (isDriving) recentre();
  }, [isDriving, recentre]);

  return (
    <Column fill onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <ZoneMap
        camera={camera}
        vehicle={vehicle}
        routePolyline={trip?.routePolyline}
        padding={padding}
      />
      <GrowthLimit value={DRIVE_TEXT_GROWTH}>
        <View style={[styles.floating, { top: top + space.md }]}>
          {!bannerHeight && <MapKey />}
        </View>
        <Column style={[styles.floating, styles.foot]}>
          <Column gap="sm" style={styles.buttons}>
            {!camera.isFollowing && (
              <RoundButton
                floating
                icon="crosshairs-gps"
                label="Recentre"
                onPress={recentre}
              />
            )}
            {!isCramped && (
              <>
                <RoundButton
                  floating
                  icon="plus"
                  label="Zoom in"
                  onPress={() => camera.zoomBy(1)}
                />
                <RoundButton
                  floating
                  icon="minus"
                  label="Zoom out"
                  onPress={() => camera.zoomBy(-1)}
                />
              </>
            )}
          </Column>
          <DriveDock
            isCompact={isCramped}
            onStart={onStart}
            onLayout={event => setDockHeight(event.nativeEvent.layout.height)}
          />
        </Column>
      </GrowthLimit>
    </Column>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    pointerEvents: 'box-none',
  },
  foot: { bottom: size.tabClearance },
  buttons: { alignSelf: 'flex-end' },
});
