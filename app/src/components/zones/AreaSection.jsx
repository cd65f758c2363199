import Notice from '../common/Notice';
import Words from '../common/Words';
import Section from '../layout/Section';
import BoundaryMap from './BoundaryMap';

export default function AreaSection({ zone, vehicle, now }) {
  const { polygon, notes, isSample } = zone;
  if (!polygon && !notes) return null;
  return (
    <Section title="The area">
      {polygon && <BoundaryMap zone={zone} vehicle={vehicle} now={now} />}
      {notes ? <Words>{notes}</Words> : null}
      {isSample && (
        <Notice
          tone="neutral"
          icon="vector-polyline-edit"
          title="Sample outline"
          message="This boundary is a sketch, not the official one. Don't rely on it on the road."
        />
      )}
    </Section>
  );
}
