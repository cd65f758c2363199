import { StyleSheet } from 'react-native';
import PickerField from '../common/PickerField';
import PlaceSearch from '../places/PlaceSearch';

/** Where the search is centred, and the way to move it. */
export default function SearchCentre({ search, isPicking, setIsPicking }) {
  const { place } = search;
  function moveTo(next) {
    setIsPicking(false);
    search.setPlace(next);
  }
  return (
    <>
      <PickerField
        label="Near"
        icon="magnify"
        text={place?.label ?? 'Current location'}
        style={styles.field}
        onPress={() => setIsPicking(true)}
        onClear={place ? () => moveTo(null) : undefined}
      />
      {isPicking && (
        <PlaceSearch
          title="Search near"
          onPick={moveTo}
          onPickHere={() => moveTo(null)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
