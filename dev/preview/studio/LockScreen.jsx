import { usePhoneState, usePhoneTime, useStudio } from './studioHooks';

const MOST_SHOWN = 4;

function Locked() {
  const { phone } = useStudio();
  const ongoing = usePhoneState('ongoing');
  // A notification takes the place of an earlier one with its id.
  const latest = new Map(usePhoneState('shown').map(each => [each.id, each]));
  const notices = [...latest.values()].sort((a, b) => b.shownAt - a.shownAt);

  function unlock(link) {
    phone.setActive(true);
    if (link) phone.openLink(link);
  }

  return (
    <section className="lock-screen" aria-label="Lock screen">
      <p>{usePhoneTime('dddd D MMMM')}</p>
      <time>{usePhoneTime('HH:mm')}</time>
      {notices.slice(0, MOST_SHOWN).map(({ id, title, body, link }) => (
        <button key={id} className="notice" onClick={() => unlock(link)}>
          <b>{title}</b>
          {body}
        </button>
      ))}
      {ongoing && (
        <div className="notice">
          <b>Drive mode is on</b>
          {ongoing}
          <button onClick={phone.pressStop}>Stop</button>
        </div>
      )}
      <button className="unlock" onClick={() => unlock()}>
        Unlock
      </button>
    </section>
  );
}

export default function LockScreen() {
  return usePhoneState('isActive') ? null : <Locked />;
}
