import { formatLondon } from '@zoneahead/core/time/london';
import Icon from './Icon';
import { usePhoneState, useStudio } from './studioHooks';

const MOST_LISTED = 50;

const describeHandoff = ({ kind, url, message, label }) =>
  ({
    settings: 'Opened Settings',
    link: `Opened ${url}`,
    directions: `Directions to ${label}`,
    share: `Shared: ${message}`,
    review: 'Asked for a store review',
  })[kind];

function Entries({ title, entries, pattern, hint }) {
  const { phone } = useStudio();
  return (
    <section aria-label={title} tabIndex={0}>
      <h2>{title}</h2>
      {!entries.length && <p className="hint">{hint}</p>}
      {entries.slice(0, MOST_LISTED).map(({ at, icon, text, link }, row) => (
        <div key={row} className="entry">
          <Icon name={icon} />
          <span>
            <time className="hint">{formatLondon(at, pattern)}</time> {text}{' '}
            {link && <button onClick={() => phone.openLink(link)}>Tap</button>}
          </span>
        </div>
      ))}
    </section>
  );
}

export default function ActivityLog() {
  const past = [
    ...usePhoneState('spoken').map(said => ({ ...said, icon: 'volume-high' })),
    ...usePhoneState('shown').map(({ shownAt, title, body, link }) => ({
      at: shownAt,
      icon: 'bell',
      text: `${title}. ${body}`,
      link,
    })),
    ...usePhoneState('handoffs').map(handoff => ({
      at: handoff.at,
      icon: 'open-in-new',
      text: describeHandoff(handoff),
    })),
  ];
  const coming = usePhoneState('scheduled').map(({ fireAt, title }) => ({
    at: fireAt,
    icon: 'alarm',
    text: title,
  }));
  return (
    <div className="activity">
      <Entries
        title="Spoken and notified"
        entries={past.sort((a, b) => b.at - a.at)}
        pattern="HH:mm:ss"
        hint="Play a drive to see its warnings."
      />
      <Entries
        title="Scheduled"
        entries={coming.sort((a, b) => a.at - b.at)}
        pattern="D MMM HH:mm"
        hint="No reminders are waiting."
      />
    </div>
  );
}
