import { useState } from 'react';
import {
  bookingDomain,
  fillTemplate,
} from '@zoneahead/core/bookings/bookingLink';
import { roughNationAt } from '@zoneahead/core/geometry/nations';
import { PARTNER_RADIUS_M } from '@zoneahead/core/nearby/radii';
import VehicleGone from '../../components/garage/VehicleGone';
import MapTag from '../../components/map/MapTag';
import BookingIntro from '../../components/nearby/BookingIntro';
import DvaAdvice from '../../components/nearby/DvaAdvice';
import Finder from '../../components/nearby/Finder';
import PartnerCard from '../../components/nearby/PartnerCard';
import SharingSheet from '../../components/nearby/SharingSheet';
import { useMotBooking } from '../../hooks/useMotBooking';
import { useNearbySearch } from '../../hooks/useNearbySearch';
import { useVehicle } from '../../hooks/useVehicle';

const PARTNERS = {
  title: 'Book MOT',
  noun: 'partner garage',
  icon: 'car-wrench',
  idOf: partner => partner.id,
  nameOf: partner => partner.name,
  Card: PartnerCard,
  Pin: ({ isChosen }) => <MapTag icon="wrench" isChosen={isChosen} />,
};

function PartnerFinder({ vehicle, navigation }) {
  const { details, recordVisit } = useMotBooking(vehicle);
  const search = useNearbySearch('partners', PARTNER_RADIUS_M);
  const [partner, setPartner] = useState(null);
  const nation = search.result && roughNationAt(search.result.centre);
  const isInNorthernIreland = nation === 'Northern Ireland';

  function openBookingPage() {
    const template = partner.bookingUrlTemplate;
    setPartner(null);
    recordVisit(partner);
    navigation.navigate('PartnerPage', {
      name: partner.name,
      domain: bookingDomain(template),
      url: fillTemplate(template, details),
    });
  }

  return (
    <>
      <Finder
        subject={PARTNERS}
        search={search}
        places={search.result?.places}
        vehicle={vehicle}
        onChoose={setPartner}
        emptyAdvice={isInNorthernIreland && <DvaAdvice />}
        intro={
          <BookingIntro
            vehicle={vehicle}
            motExpiry={details.motExpiry}
            isInNorthernIreland={isInNorthernIreland}
          />
        }
      />
      {partner && (
        <SharingSheet
          partner={partner}
          details={details}
          onContinue={openBookingPage}
          onClose={() => setPartner(null)}
        />
      )}
    </>
  );
}

export default function BookMot({ route, navigation }) {
  const vehicle = useVehicle(route.params.vehicleId);
  if (!vehicle) return <VehicleGone />;
  return <PartnerFinder vehicle={vehicle} navigation={navigation} />;
}
