import { useState } from 'react';
import { londonTime } from '@zoneahead/core/time/london';
import { LANDMARKS } from '../../samples/landmarks.js';
import Segments from './Segments';
import { usePhoneState, usePhoneTime, useStudio } from './studioHooks';

const PERMISSIONS = {
  location: ['Location', ['granted', 'approximate', 'undecided', 'blocked']],
  notifications: ['Notifications', ['granted', 'undecided', 'blocked']],
};

const PLACES = new Map(
  LANDMARKS.map(place => [`${place.name}, ${place.area}`, place]),
);

function findPlace(text) {
  const [, lat, lng] = /^\s*(-?[\d.]+)[\s,]+(-?[\d.]+)\s*$/.exec(text) ?? [];
  if (Math.abs(lat) <= 85 && Math.abs(lng) <= 180) {
    return { lat: Number(lat), lng: Number(lng) };
  }
  const wanted = text.trim().toLowerCase();
  return [...PLACES].find(([name]) =>
    name.toLowerCase().startsWith(wanted),
  )?.[1];
}

function Entry({ label, action, onSubmit, ...input }) {
  function submit(event) {
    event.preventDefault();
    onSubmit(event.target.elements[0]);
  }
  return (
    <form className="setting" onSubmit={submit}>
      <span>{label}</span>
      <input
        required
        aria-label={label}
        onInput={event => event.target.setCustomValidity('')}
        {...input}
      />
      <button>{action}</button>
    </form>
  );
}

/** Follows the phone's clock, except while it is being set. */
function ClockEntry() {
  const { phone } = useStudio();
  const now = usePhoneTime('YYYY-MM-DDTHH:mm');
  const [typed, setTyped] = useState(null);
  return (
    <Entry
      label="London time"
      action="Set"
      type="datetime-local"
      value={typed ?? now}
      onChange={event => setTyped(event.target.value)}
      onSubmit={({ value }) => {
        phone.setClock(londonTime(...value.split('T')));
        setTyped(null);
      }}
    />
  );
}

function Toggle({ name, on, off, ...segments }) {
  const options = [
    [true, on],
    [false, off],
  ];
  return (
    <Segments options={options} value={usePhoneState(name)} {...segments} />
  );
}

export default function PhoneControls() {
  const { phone } = useStudio();
  const permissions = usePhoneState('permissions');

  function placeCar(input) {
    const place = findPlace(input.value);
    if (place) return phone.car.placeAt(place);
    input.setCustomValidity('Choose from the list, or type 51.51, -0.13');
    input.reportValidity();
  }

  return (
    <section>
      <h2>Phone</h2>
      <Entry
        label="Car"
        action="Place"
        list="places"
        placeholder="Soho, or 51.51, -0.13"
        onSubmit={placeCar}
      />
      <datalist id="places">
        {[...PLACES.keys()].map(name => (
          <option key={name} value={name} />
        ))}
      </datalist>
      <ClockEntry />
      <Toggle
        label="App"
        name="isActive"
        on="on screen"
        off="in background"
        onChange={phone.setActive}
      />
      <Toggle
        label="Network"
        name="isOnline"
        on="online"
        off="offline"
        onChange={phone.setOnline}
      />
      <Toggle
        label="GPS"
        name="hasGps"
        on="good"
        off="lost"
        onChange={hasGps => phone.update({ hasGps })}
      />
      {Object.entries(PERMISSIONS).map(([name, [label, options]]) => (
        <Segments
          key={name}
          label={label}
          options={options}
          value={permissions[name]}
          onChange={status => phone.setPermission(name, status)}
        />
      ))}
    </section>
  );
}
