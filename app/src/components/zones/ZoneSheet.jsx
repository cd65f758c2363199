import ZoneRoundel from '../common/ZoneRoundel';
import Sheet from '../layout/Sheet';
import ZoneDetails from './ZoneDetails';

export default function ZoneSheet({ zone, vehicle, onClose, children }) {
  return (
    <Sheet
      title={zone.name}
      leading={<ZoneRoundel type={zone.type} size={44} />}
      onClose={onClose}
    >
      <ZoneDetails zone={zone} vehicle={vehicle}>
        {children}
      </ZoneDetails>
    </Sheet>
  );
}
