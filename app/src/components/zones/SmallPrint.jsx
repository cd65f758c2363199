import { zoneless } from '@zoneahead/core/time/calendar';
import Words from '../common/Words';
import Column from '../layout/Column';

const ROUGH_DATE_FORMATS = ['YYYY', 'MMMM YYYY', 'D MMMM YYYY'];

const formatRoughDate = date =>
  zoneless(date).format(ROUGH_DATE_FORMATS[date.split('-').length - 1]);

/** How old a zone's prices are, and where they and its boundary came from. */
export default function SmallPrint({ zone }) {
  const { pricesAsOf, sources, boundaryCredit } = zone;
  const lines = [
    pricesAsOf && `Prices as of ${formatRoughDate(pricesAsOf)}.`,
    'Road signs and the official site have the last word. ZoneAhead never takes payment.',
    sources.length > 0 &&
      `Source: ${sources.map(source => source.title).join('; ')}.`,
    boundaryCredit && `Boundary: ${boundaryCredit}.`,
  ];
  return (
    <Column gap="xs">
      {lines.filter(Boolean).map(line => (
        <Words key={line} muted kind="caption">
          {line}
        </Words>
      ))}
    </Column>
  );
}
