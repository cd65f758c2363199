import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../config/tokens';
import { useDrive } from '../../hooks/useDrive';
import { useFollowCamera } from '../../hooks/useFollowCamera';
import RoundButton from '../common/RoundButton';
import Column from '../layout/Column';
import MapKey from '../map/MapKey';
import ZoneMap from '../map/ZoneMap';
import DriveDock from './DriveDock';

const ROOM_FOR_BANNER = 170;

export default function LiveMap({ onStart }) {
  const { top } = useSafeAreaInsets();
  const { isDriving, vehicle, trip } = useDrive();
  const camera = useFollowCamera();
  const { recentre } = camera;
  const [dockHeight, setDockHeight] = useState(0);
  const padding = useMemo(
    () => ({
      top: top + (isDriving ? ROOM_FOR_BANNER : size.touch),
      bottom: dockHeight + size.tabClearance,
      left: 0,
      right: 0,
    }),
    [top, isDriving, dockHeight],
  );
  useEffect(() => {
    if (isDriving) recentre();
  }, [isDriving, recentre]);

  return (
    <Column fill>
      <ZoneMap
        camera={camera}
        vehicle={vehicle}
        routePolyline={trip?.routePolyline}
        padding={padding}
      />
      <View style={[styles.floating, { top: top + space.md }]}>
        <MapKey />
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
        </Column>
        <DriveDock
          onStart={onStart}
          onLayout={event => setDockHeight(event.nativeEvent.layout.height)}
        />
      </Column>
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
