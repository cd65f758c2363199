import { countOf } from '@zoneahead/core/format/amounts';
import Glyph from '../common/Glyph';
import NearbyCard from './NearbyCard';

const ICONS = {
  'multi-storey': 'layers-triple',
  underground: 'tunnel-outline',
  'park-and-ride': 'bus',
  roadside: 'road-variant',
  'lay-by': 'road-variant',
};

export default function CarParkCard({ where, ...card }) {
  const { name, kind, isCustomersOnly, isFree, spaces, maxHeightM } =
    card.place;
  return (
    <NearbyCard
      {...card}
      icon={ICONS[kind] ?? 'parking'}
      title={name}
      subtitle={where}
      trailing={<Glyph name="directions" size={28} />}
      details={[
        isCustomersOnly && {
          icon: 'storefront-outline',
          text: 'Customers only',
          tone: 'caution',
        },
        isFree !== null && {
          icon: 'cash',
          text: isFree ? 'Free' : 'Pay to park',
        },
        spaces && { icon: 'car-outline', text: countOf(spaces, 'space') },
        maxHeightM && {
          icon: 'arrow-collapse-up',
          text: `${maxHeightM} m height limit`,
        },
      ]}
    />
  );
}
