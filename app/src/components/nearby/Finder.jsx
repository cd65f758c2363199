import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf, formatMetres } from '@zoneahead/core/format/amounts';
import { whereabouts } from '@zoneahead/core/parking/whereabouts';
import { space } from '../../config/tokens';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useMinute } from '../../hooks/useMinute';
import { useZoneCost } from '../../hooks/useZoneCost';
import ActionButton from '../common/ActionButton';
import Words from '../common/Words';
import Column from '../layout/Column';
import Page from '../layout/Page';
import Row from '../layout/Row';
import FinderMap from './FinderMap';
import PricedVehicle from './PricedVehicle';
import SearchCentre from './SearchCentre';
import SearchState from './SearchState';

const Gap = () => <View style={styles.gap} />;

/**
 * A page of nearby `places`, as a list or on a map. `subject` describes them as
 * `{ title, noun, icon, idOf, nameOf, Card, Pin, Overview }`, and `search` is
 * from useNearbySearch. Zone charges are those of `vehicle`.
 */
export default function Finder({
  subject,
  search,
  places,
  vehicle,
  onChangeVehicle,
  onChoose,
  intro,
  controls,
  sorting,
  emptyAdvice,
  credit,
}) {
  const [wantsMap, setWantsMap] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const footRoom = useFootRoom();
  const now = useMinute();
  const zoneCostAt = useZoneCost(vehicle, now);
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
    <subject.Card {...entry} now={now} onPress={() => onChoose(entry.place)} />
  );
  const searchFields = (
    <>
      <Row>
        <SearchCentre
          search={search}
          isPicking={isPicking}
          setIsPicking={setIsPicking}
        />
        {vehicle && onChangeVehicle && (
          <PricedVehicle vehicle={vehicle} onChange={onChangeVehicle} />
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
  const summary = hasEntries && (
    <>
      {subject.Overview && <subject.Overview places={places} />}
      <Row spread>
        <Words muted kind="strong" role="status" style={styles.count}>
          {result.hasMore && 'Nearest '}
          {countOf(entries.length, subject.noun)} within{' '}
          {formatMetres(search.radiusM)}
        </Words>
        {sorting && <View style={styles.sorting}>{sorting}</View>}
      </Row>
    </>
  );

  return (
    <Page fixed title={subject.title} trailing={viewSwitch}>
      {wantsMap && hasEntries ? (
        <>
          <Column gap="sm" style={styles.aboveMap}>
            {searchFields}
          </Column>
          <FinderMap
            {...{ subject, search, entries, vehicle, now, renderCard }}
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
              {summary}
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
  count: { flexShrink: 1, paddingVertical: space.xs },
  sorting: { width: '54%', maxWidth: 190 },
  gap: { height: space.md },
});
