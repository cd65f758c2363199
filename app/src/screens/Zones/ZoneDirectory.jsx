import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { countOf } from '@zoneahead/core/format/amounts';
import FaultState from '../../components/common/FaultState';
import GhostCards from '../../components/common/GhostCards';
import StateMessage from '../../components/common/StateMessage';
import Words from '../../components/common/Words';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import { directoryItems } from '../../components/zones/directoryItems';
import DirectoryVehicle from '../../components/zones/DirectoryVehicle';
import ZoneRow from '../../components/zones/ZoneRow';
import ZoneSheet from '../../components/zones/ZoneSheet';
import { radius, space } from '../../config/tokens';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useGarage } from '../../hooks/useGarage';
import { useMinute } from '../../hooks/useMinute';
import { themedSheet } from '../../hooks/usePalette';
import { useAwaitedZones, useZones } from '../../hooks/useZones';

function AwaitingZones() {
  const { isLoading, fault, retry } = useAwaitedZones();
  if (isLoading) return <GhostCards label="Loading zones" />;
  return fault ? (
    <FaultState
      fault={fault}
      offlineHint="Connect once to download the zones. After that they work without a signal."
      onRetry={retry}
    />
  ) : (
    <StateMessage
      icon="map-marker-off"
      tone="caution"
      title="No zones published yet"
      message="Until they are, ZoneAhead can't warn you. Watch for road signs."
      action={{ label: 'Check again', icon: 'refresh', onPress: retry }}
    />
  );
}

function DirectoryItem({ item, vehicle, onOpen }) {
  const styles = useSheet();
  const { zone, title, count, isFirst, isLast } = item;
  if (!zone) {
    return (
      <View style={styles.heading}>
        <Section
          title={title}
          trailing={<Words muted>{countOf(count, 'zone')}</Words>}
        />
      </View>
    );
  }
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      <ZoneRow zone={zone} vehicle={vehicle} onPress={() => onOpen(zone.id)} />
    </View>
  );
}

export default function ZoneDirectory({ navigation }) {
  const { zones, zoneById, isLoaded } = useZones();
  const { chosen } = useGarage();
  const now = useMinute();
  const paddingBottom = useFootRoom();
  const [openId, setOpenId] = useState(null);
  const opened = zoneById(openId);
  const items = useMemo(
    () => directoryItems(zones, chosen, now),
    [zones, chosen, now],
  );

  return (
    <Page title="UK zones" fixed={isLoaded}>
      {isLoaded ? (
        <FlashList
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => (item.zone ? 'zone' : 'heading')}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom }}
          ListHeaderComponent={
            <DirectoryVehicle onAdd={() => navigation.navigate('AddVehicle')} />
          }
          renderItem={({ item }) => (
            <DirectoryItem item={item} vehicle={chosen} onOpen={setOpenId} />
          )}
        />
      ) : (
        <AwaitingZones />
      )}
      {opened && (
        <ZoneSheet
          zone={opened}
          vehicle={chosen}
          onClose={() => setOpenId(null)}
        />
      )}
    </Page>
  );
}

const useSheet = themedSheet(palette => ({
  heading: { paddingTop: space.xxl, paddingBottom: space.md },
  row: { paddingHorizontal: space.lg, backgroundColor: palette.card },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  divider: { height: 1, backgroundColor: palette.line },
}));
