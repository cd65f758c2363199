import { StyleSheet } from 'react-native';
import { formatMoment } from '@zoneahead/core/format/dates';
import {
  formatPumpPrice,
  isMembersOnly,
  mayBeOutOfDate,
} from '@zoneahead/core/nearby/fuelPrices';
import { space } from '../../config/tokens';
import Pill from '../common/Pill';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import NearbyCard from './NearbyCard';

export default function ForecourtCard({ where, ...card }) {
  const { brand, address, price, pricedAt, isCheapest, isMotorway } =
    card.place;
  return (
    <NearbyCard
      {...card}
      title={brand}
      subtitle={address}
      trailing={
        <Column gap={null} style={styles.price}>
          <Words kind="statistic">{formatPumpPrice(price)}</Words>
          {isCheapest && (
            <Pill solid tone="good" label="Cheapest" style={styles.badge} />
          )}
        </Column>
      }
      details={[
        { icon: 'directions', text: where, tone: 'info' },
        isMembersOnly(card.place) && {
          icon: 'card-account-details-outline',
          text: 'Members only',
          tone: 'caution',
        },
        isMotorway && { icon: 'highway', text: 'Motorway services' },
      ]}
    >
      <Row wrap gap={null} style={styles.age}>
        <Words muted kind="caption">
          Updated {formatMoment(pricedAt, card.now)}
        </Words>
        {mayBeOutOfDate(pricedAt, card.now) && (
          <Words muted kind="caption">
            (may be out of date)
          </Words>
        )}
      </Row>
    </NearbyCard>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end' },
  age: { columnGap: space.xs },
  badge: { alignSelf: 'flex-end' },
});
