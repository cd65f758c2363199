import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeTotal, isOverdue } from '@zoneahead/core/dues/dues';
import { formatDay, formatDayFrom } from '@zoneahead/core/format/dates';
import { capitalise, dotted } from '@zoneahead/core/format/words';
import { describeNextDeadline } from '@zoneahead/core/zones/payment';
import { size, space } from '../../config/tokens';
import { useDueMarker } from '../../hooks/useDues';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useMinute } from '../../hooks/useMinute';
import { usePalette } from '../../hooks/usePalette';
import Glyph from '../common/Glyph';
import NumberPlate from '../common/NumberPlate';
import Tappable from '../common/Tappable';
import Words from '../common/Words';
import ZoneRoundel from '../common/ZoneRoundel';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { OpenDue } from './DueCard';

/** An unpaid charge on Home, which opens out to the ways to settle it. */
export default function DueRow({ due }) {
  const { danger, muted } = usePalette();
  const now = useMinute();
  const mark = useDueMarker(due.id);
  const isCramped = useIsCramped();
  const [isOpen, setIsOpen] = useState(false);
  const facts = [
    capitalise(formatDayFrom(due.day, now)),
    !isOpen && describeNextDeadline(due.bill, now),
  ];
  return (
    <Column
      gap={null}
      role="article"
      aria-label={`${due.zoneName}, ${formatDay(due.day)}`}
    >
      <Tappable
        aria-expanded={isOpen}
        style={styles.row}
        onPress={() => setIsOpen(!isOpen)}
      >
        {!isCramped && <ZoneRoundel type={due.zoneType} size={32} />}
        <Column fill gap={null}>
          <Row wrap={isCramped} spread gap={null} style={styles.headline}>
            <Row wrap gap={null} style={styles.subject}>
              <Words kind="strong">{due.zoneName}</Words>
              {due.registration && (
                <NumberPlate
                  registration={due.registration}
                  size={10}
                  style={styles.plate}
                />
              )}
            </Row>
            <Words kind="rowTitle" style={styles.price}>
              {describeTotal([due], now)}
            </Words>
          </Row>
          <Words
            kind="caption"
            color={isOverdue(due, now) ? danger.ink : muted}
          >
            {dotted(...facts)}
          </Words>
        </Column>
        <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} color={muted} />
      </Tappable>
      {isOpen && (
        <Column gap="sm" style={styles.actions}>
          <OpenDue due={due} now={now} mark={mark} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingVertical: space.xs,
    marginRight: -space.xs,
  },
  headline: { columnGap: space.sm, alignItems: 'flex-start' },
  subject: { columnGap: space.sm, flexShrink: 1 },
  price: { flexShrink: 0 },
  plate: { alignSelf: 'center' },
  actions: { paddingVertical: space.sm },
});
