import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { whereabouts } from '@zoneahead/core/nearby/whereabouts';
import { space } from '../../config/tokens';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useMinute } from '../../hooks/useMinute';
import { useZoneCost } from '../../hooks/useZoneCost';
import ActionButton from '../common/ActionButton';
import VehicleSwitch from '../garage/VehicleSwitch';
import Column from '../layout/Column';
import Page from '../layout/Page';
import Row from '../layout/Row';
import FinderMap from './FinderMap';
import ResultLine from './ResultLine';
import SearchCentre from './SearchCentre';
import SearchState from './SearchState';

const Gap = () => <View style={styles.gap} />;

/**
 * A page of nearby `places`, as a list or on a map. `subject` describes them as
 * `{ title, noun, icon, idOf, nameOf, Card, Pin }`, and `search` is
 * from useNearbySearch. Zone charges are those of `vehicle` at `arriveAt`, or now.
 */
export default function Finder({
  subject,
  search,
  places,
  vehicle,
  arriveAt,
  onChangeVehicle,
  onChoose,
  intro,
  controls,
  listControls,
  headline,
  sorting,
  emptyAdvice,
  credit,
}) {
  const [wantsMap, setWantsMap] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const footRoom = useFootRoom();
  const isCramped = useIsCramped();
  const now = useMinute();
  const time = arriveAt ?? now;
  const zoneCostAt = useZoneCost(vehicle, time);
  const { result } = search;
  const entries = useMemo(
    () =>
      (places ?? []).map(place => ({
        id: subject.idOf(place),
        place,
        where: whereabouts(place, result.centre),
        zoneCost: zoneCostAt(place),
      })),
    [places, result, subject, zoneCostAt],
  );

  const hasEntries = entries.length > 0;
  const renderCard = entry => (
    <subject.Card
      {...entry}
      now={now}
      time={time}
      onPress={() => onChoose(entry.place)}
    />
  );
  const searchFields = (
    <>
      <Row wrap gap="sm">
        <SearchCentre
          search={search}
          vehicle={vehicle}
          time={time}
          isPicking={isPicking}
          setIsPicking={setIsPicking}
        />
        {onChangeVehicle && (
          <VehicleSwitch
            vehicle={vehicle}
            plateSize={12}
            onChange={onChangeVehicle}
          />
        )}
      </Row>
      {controls}
    </>
  );
  const viewSwitch = hasEntries && (
    <ActionButton
      look="tonal"
      scale="small"
      label={wantsMap ? 'List' : 'Map'}
      icon={wantsMap ? 'format-list-bulleted' : 'map-outline'}
      style={styles.viewSwitch}
      onPress={() => setWantsMap(!wantsMap)}
    />
  );

  return (
    <Page fixed title={subject.title} trailing={viewSwitch}>
      {wantsMap && hasEntries ? (
        <>
          {!isCramped && (
            <Column gap="sm" style={styles.aboveMap}>
              {searchFields}
            </Column>
          )}
          <FinderMap
            {...{ subject, search, entries, vehicle, time, renderCard }}
          />
        </>
      ) : (
        <FlashList
          data={entries}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => renderCard(item)}
          // A new order starts from the top, not from where a card has moved to.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={[styles.list, { paddingBottom: footRoom }]}
          refreshing={false}
          onRefresh={search.retry}
          ItemSeparatorComponent={Gap}
          ListHeaderComponent={
            <Column gap="sm" style={styles.header}>
              {intro}
              {searchFields}
              {listControls}
              {hasEntries && (
                <ResultLine
                  count={entries.length}
                  noun={subject.noun}
                  {...{ search, headline, sorting }}
                />
              )}
            </Column>
          }
          ListEmptyComponent={
            result && emptyAdvice ? (
              emptyAdvice
            ) : (
              <SearchState
                subject={subject}
                search={search}
                onPickPlace={() => setIsPicking(true)}
              />
            )
          }
          ListFooterComponent={hasEntries ? credit : null}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { marginRight: space.sm },
  aboveMap: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  list: { paddingHorizontal: space.lg },
  header: { paddingTop: space.xs, paddingBottom: space.sm },
  gap: { height: space.md },
});
