import { useIsCramped } from '../../hooks/useIsCramped';
import PickerField from '../common/PickerField';
import PlaceSearch from '../places/PlaceSearch';

/** Where the search is centred, and the way to move it. */
export default function SearchCentre({
  search,
  isPicking,
  setIsPicking,
  ...pricing
}) {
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
        style={{ flexGrow: 1, flexBasis: useIsCramped() ? '100%' : 0 }}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PlaceSearch
          {...pricing}
          title="Search near"
          onPick={moveTo}
          onPickHere={() => moveTo(null)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
