import Glyph from '../common/Glyph';
import NearbyCard from './NearbyCard';

export default function PartnerCard({ where, ...card }) {
  const { name, address } = card.place;
  return (
    <NearbyCard
      {...card}
      icon="car-wrench"
      title={name}
      subtitle={[where, address].filter(Boolean).join('\n')}
      trailing={<Glyph name="chevron-right" />}
      hint="Shows what will be shared with this garage"
    />
  );
}
