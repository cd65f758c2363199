import { useState } from 'react';
import { judgeCompliance } from '@zoneahead/core/vehicles/compliance';
import { useVehicleEdits } from '../../hooks/useVehicleTasks';
import { useZonesAffecting } from '../../hooks/useZonesAffecting';
import ActionButton from '../common/ActionButton';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import Section from '../layout/Section';
import ZoneRow from '../zones/ZoneRow';
import ZoneSheet from '../zones/ZoneSheet';
import ComplianceVerdict from './ComplianceVerdict';
import ShowMore from './ShowMore';
import ZoneTally from './ZoneTally';

const ZONES_AT_FIRST = 3;
const ZONES_AT_A_TIME = 25;

/** Where a vehicle pays or is banned, and the driver's own exemptions. */
export default function VehicleZones({ vehicle, onEdit }) {
  const { change } = useVehicleEdits(vehicle);
  const [shownCount, setShownCount] = useState(ZONES_AT_FIRST);
  const [openId, setOpenId] = useState(null);
  const verdict = judgeCompliance(vehicle);
  const { listed, ...tally } = useZonesAffecting(vehicle);
  const openZone = listed.find(zone => zone.id === openId);

  function setExempt(isExempt) {
    const others = vehicle.exemptZoneIds.filter(id => id !== openId);
    change({ exemptZoneIds: isExempt ? [...others, openId] : others });
  }

  return (
    <Section title="Charges and bans">
      <ComplianceVerdict verdict={verdict}>
        {verdict.isCompliant === null && (
          <ActionButton
            label="Confirm emissions"
            scale="small"
            onPress={onEdit}
          />
        )}
      </ComplianceVerdict>
      <ZoneTally tally={tally} />
      {listed.length > 0 && (
        <RowGroup>
          {listed.slice(0, shownCount).map(zone => (
            <ZoneRow
              key={zone.id}
              zone={zone}
              vehicle={vehicle}
              onPress={() => setOpenId(zone.id)}
            />
          ))}
          {listed.length > shownCount && (
            <ShowMore
              label="Show more zones"
              onPress={() => setShownCount(shownCount + ZONES_AT_A_TIME)}
            />
          )}
        </RowGroup>
      )}
      {listed.some(zone => zone.takesAutoPay) && (
        <RowGroup>
          <SwitchRow
            icon="credit-card-sync"
            title="On TfL Auto Pay"
            detail="TfL bills you itself, so we won't remind you to pay"
            value={vehicle.autoPay}
            onChange={autoPay => change({ autoPay })}
          />
        </RowGroup>
      )}
      {openZone && (
        <ZoneSheet
          zone={openZone}
          vehicle={vehicle}
          onClose={() => setOpenId(null)}
        >
          <RowGroup>
            <SwitchRow
              icon="badge-account-horizontal"
              title="I have an exemption here"
              detail="A permit or Blue Badge that this zone has accepted. Holding a badge is not enough."
              value={vehicle.exemptZoneIds.includes(openId)}
              onChange={setExempt}
            />
          </RowGroup>
        </ZoneSheet>
      )}
    </Section>
  );
}
