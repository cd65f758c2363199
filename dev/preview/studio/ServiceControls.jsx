import { formatRegistration } from '@zoneahead/core/format/registration';
import Segments from './Segments';
import { control, useControl } from './studioHooks';

const SERVICES = {
  dvsa: 'DVSA',
  fuelFinder: 'Fuel Finder',
  valhalla: 'Valhalla',
  mail: 'Mail',
};

function Mood({ service, label }) {
  const path = `/${service}/mood`;
  const [answer, readAgain] = useControl(path);
  return (
    answer && (
      <Segments
        label={label}
        options={answer.moods}
        value={answer.mood}
        onChange={mood => control.put(path, { mood }).then(readAgain)}
      />
    )
  );
}

export default function ServiceControls() {
  const [vehicles = []] = useControl('/dvsa/vehicles');
  return (
    <>
      <section>
        <h2>Stand-in services</h2>
        {Object.entries(SERVICES).map(([service, label]) => (
          <Mood key={service} service={service} label={label} />
        ))}
      </section>
      <section>
        <h2>Registrations to try</h2>
        {vehicles.map(({ registration, summary }) => (
          <div key={registration} className="setting">
            <span>
              <code>{formatRegistration(registration)}</code>
            </span>
            {summary}
          </div>
        ))}
      </section>
    </>
  );
}
