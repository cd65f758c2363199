import { StyleSheet, View } from 'react-native';
import { space } from '../../config/tokens';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useIsCramped } from '../../hooks/useIsCramped';
import ExpandingMap from '../places/ExpandingMap';
import RouteCanvas from './RouteCanvas';

export default function TripMap({ routeOptions, ...routes }) {
  const paddingBottom = useFootRoom();
  const isCramped = useIsCramped();
  return (
    <ExpandingMap
      title="Route"
      openLabel="Open the route map"
      drawMap={canvas => <RouteCanvas {...routes} {...canvas} />}
      footer={
        routeOptions &&
        !isCramped && (
          <View style={[styles.footer, { paddingBottom }]}>{routeOptions}</View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { padding: space.lg, paddingTop: space.md },
});
