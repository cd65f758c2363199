import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { departureFormRules } from '@zoneahead/core/schemas/trip';
import { size, space } from '../../config/tokens';
import { useDepartureForm } from '../../hooks/useDepartureForm';
import { useMinute } from '../../hooks/useMinute';
import ActionButton from '../common/ActionButton';
import Glyph from '../common/Glyph';
import Tappable from '../common/Tappable';
import Words from '../common/Words';
import Sheet from '../layout/Sheet';
import DepartureFields from './DepartureFields';
import { describeDeparture } from './tripWording';

function DepartureSheet({ departAt, onChoose, onClose }) {
  const form = useDepartureForm({
    rulesAt: departureFormRules,
    departAt,
    onSubmit: onChoose,
  });
  return (
    <Sheet title="When do you leave?" onClose={onClose}>
      <DepartureFields form={form} />
      <ActionButton label="Update the price" onPress={form.submit} />
    </Sheet>
  );
}

/** When a trip leaves. Given `onChange`, a tap picks another time. */
export default function DepartureSwitch({ trip, color, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const now = useMinute();
  const departure = describeDeparture(trip, now);
  const words = (
    <Words kind="strong" color={color} style={styles.words}>
      {departure}
    </Words>
  );
  if (!onChange) return words;
  return (
    <>
      <Tappable
        aria-label={`${departure}. Change time`}
        style={styles.opener}
        onPress={() => setIsOpen(true)}
      >
        {words}
        <Glyph name="chevron-down" color={color} />
      </Tappable>
      {isOpen && (
        <DepartureSheet
          departAt={trip.departAt}
          onClose={() => setIsOpen(false)}
          onChoose={({ departAt }) => {
            setIsOpen(false);
            onChange(departAt ?? now);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // It takes the room of one line, and is touched above and below it too.
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: size.touch,
    marginVertical: -space.sm,
    paddingVertical: space.sm,
  },
  words: { flexShrink: 1 },
});
