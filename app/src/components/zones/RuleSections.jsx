import { StyleSheet } from 'react-native';
import { londonDate } from '@zoneahead/core/time/london';
import { priceList } from '@zoneahead/core/zones/priceList';
import { usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import MenuRow from '../common/MenuRow';
import Pill from '../common/Pill';
import RowGroup from '../common/RowGroup';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Section from '../layout/Section';

function Points({ icon, tone, lines }) {
  const { ink } = usePalette()[tone];
  return lines.map((line, place) => (
    <Row key={place} style={styles.point}>
      <Glyph name={icon} size={20} color={ink} />
      <Column fill>
        <Words>{line}</Words>
      </Column>
    </Row>
  ));
}

/** What a zone asks of every driver, whichever vehicle is chosen. */
export default function RuleSections({ zone, now }) {
  const { restrictions, exemptions, classLetter } = zone;
  return (
    <>
      {restrictions.length > 0 && (
        <Section title="Restrictions">
          <Points icon="information-outline" tone="info" lines={restrictions} />
        </Section>
      )}
      {exemptions.length > 0 && (
        <Section title="Exemptions">
          <Points icon="check-circle-outline" tone="good" lines={exemptions} />
          <Words muted kind="detail">
            Hold an exemption that we can't see? Mark it on your vehicle in the
            Garage.
          </Words>
        </Section>
      )}
      <Section
        title={zone.prohibits ? 'Who is banned' : 'Daily prices'}
        trailing={classLetter && <Pill label={`Class ${classLetter}`} />}
      >
        <RowGroup>
          {priceList(zone, londonDate(now)).map(row => (
            <MenuRow
              key={row.vehicles}
              accessible
              title={row.vehicles}
              detail={row.condition}
              trailing={
                <Words kind="title" style={styles.price}>
                  {row.price}
                </Words>
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  price: { maxWidth: '40%', textAlign: 'right' },
});
