import { formatMetres } from '@zoneahead/core/format/amounts';
import { useDeviceAccess } from '../../hooks/useDeviceAccess';
import ActionButton from '../common/ActionButton';
import FaultState from '../common/FaultState';
import GhostCards from '../common/GhostCards';
import StateMessage from '../common/StateMessage';

/** What a search shows while it has no places. */
export default function SearchState({ subject, search, onPickPlace }) {
  const { openSettings } = useDeviceAccess();
  const { fault, result, radiusM, widerRadiusM, retry } = search;
  const nouns = `${subject.noun}s`;
  const pickPlace = {
    label: 'Search for a place',
    icon: 'magnify',
    onPress: onPickPlace,
  };

  if (fault?.kind === 'no-permission') {
    return (
      <StateMessage
        icon="map-marker-off"
        title="Location is off"
        message={`Search for a place, or turn on location to see the ${nouns} around you.`}
        action={pickPlace}
      >
        <ActionButton
          look="plain"
          label="Open Settings"
          onPress={openSettings}
        />
      </StateMessage>
    );
  }
  if (fault?.kind === 'no-position') {
    return (
      <StateMessage
        icon="crosshairs-question"
        title="We can't find your position"
        message="Search for a place, or try again under open sky."
        action={pickPlace}
      >
        <ActionButton look="plain" label="Try again" onPress={retry} />
      </StateMessage>
    );
  }
  if (fault) {
    return (
      <FaultState
        fault={fault}
        offlineHint={`Finding ${nouns} needs a connection. We'll look again when you're back online.`}
        onRetry={retry}
      />
    );
  }
  if (!result) return <GhostCards count={4} label={`Finding ${nouns}`} />;

  const widen = {
    label: 'Widen search',
    icon: 'arrow-expand-all',
    onPress: search.widen,
  };
  return (
    <StateMessage
      icon={subject.icon}
      title={`No ${nouns} within ${formatMetres(radiusM)}`}
      message={
        widerRadiusM
          ? `Look up to ${formatMetres(widerRadiusM)} away, or search near another place.`
          : 'Try searching near another place in the UK.'
      }
      action={widerRadiusM ? widen : pickPlace}
    />
  );
}
