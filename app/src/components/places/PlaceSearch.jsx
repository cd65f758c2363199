import { useState } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../config/tokens';
import { useBackButton } from '../../hooks/useBackButton';
import { themedSheet, usePalette } from '../../hooks/usePalette';
import { usePlaceSearch, useRecentPlaces } from '../../hooks/usePlaceSearch';
import RoundButton from '../common/RoundButton';
import Words from '../common/Words';
import Row from '../layout/Row';
import PlaceMatches from './PlaceMatches';
import PlaceShortcuts from './PlaceShortcuts';
import PointPicker from './PointPicker';
import SearchPage from './SearchPage';

/**
 * Covers the screen until the driver picks a `{ lat, lng, label }`. Given
 * `onPickHere`, it also offers the current location. Render it only while open.
 */
export default function PlaceSearch(props) {
  // State lives inside the Portal, which would hand typed text on a frame late.
  return (
    <Portal>
      <Finder {...props} />
    </Portal>
  );
}

function Finder({ title, onPick, onPickHere, onClose }) {
  const styles = useSheet();
  const { isNight } = usePalette();
  const { top } = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [isOnMap, setIsOnMap] = useState(false);
  const search = usePlaceSearch(text);
  const { remember } = useRecentPlaces();
  const openMap = () => setIsOnMap(true);
  const goBack = isOnMap ? () => setIsOnMap(false) : onClose;
  useBackButton(goBack);

  function pick(place) {
    remember(place);
    onPick({ lat: place.lat, lng: place.lng, label: place.label });
  }

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.page, { paddingTop: top }]}
    >
      <StatusBar barStyle={isNight ? 'light-content' : 'dark-content'} />
      <Row gap="xs" style={styles.bar}>
        <RoundButton icon="arrow-left" label="Back" onPress={goBack} />
        <Words kind="heading" role="heading" style={styles.title}>
          {title}
        </Words>
      </Row>
      {isOnMap ? (
        <PointPicker near={search.near} onPick={onPick} />
      ) : (
        <SearchPage text={text} onChangeText={setText}>
          {search.isSearching ? (
            <PlaceMatches search={search} onPick={pick} onOpenMap={openMap} />
          ) : (
            <PlaceShortcuts
              near={search.near}
              onPick={pick}
              onPickHere={onPickHere}
              onOpenMap={openMap}
            />
          )}
        </SearchPage>
      )}
    </KeyboardAvoidingView>
  );
}

const useSheet = themedSheet(palette => ({
  page: { backgroundColor: palette.page },
  bar: { minHeight: 56, paddingHorizontal: space.sm },
  title: { flex: 1 },
}));
