import { useState } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../../config/tokens';
import { themedSheet } from '../../hooks/usePalette';
import { HERE } from '../../hooks/useTripPlanning';
import FieldNote from '../common/FieldNote';
import Glyph from '../common/Glyph';
import RoundButton from '../common/RoundButton';
import Tappable from '../common/Tappable';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import PlaceSearch from '../places/PlaceSearch';

const ENDS = {
  origin: { label: 'From', question: 'Where from?', icon: 'circle-slice-8' },
  destination: { label: 'To', question: 'Where to?', icon: 'map-marker' },
};

function EndField({ label, question, icon, place, error, onPress }) {
  const styles = useSheet();
  return (
    <View>
      <Tappable
        aria-label={`${label}: ${place?.label ?? question}`}
        onPress={onPress}
        style={styles.end}
      >
        <Glyph name={place?.isHere ? 'crosshairs-gps' : icon} />
        <Column fill gap={null}>
          <Words muted kind="caption">
            {label}
          </Words>
          <Words
            kind={place ? 'title' : 'lead'}
            muted={!place}
            numberOfLines={2}
          >
            {place?.label ?? question}
          </Words>
        </Column>
      </Tappable>
      {error ? (
        <View style={styles.error}>
          <FieldNote error={error} />
        </View>
      ) : null}
    </View>
  );
}

export default function TripEndsCard({ form }) {
  const { values, errors, change } = form;
  const styles = useSheet();
  const [asking, setAsking] = useState(null);

  function answer(place) {
    change({ [asking]: place });
    setAsking(null);
  }

  const field = end => (
    <EndField
      {...ENDS[end]}
      place={values[end]}
      error={errors[end]?.message}
      onPress={() => setAsking(end)}
    />
  );

  return (
    <Row gap="sm" style={styles.card}>
      <Column fill gap={null}>
        {field('origin')}
        <View style={styles.divider} />
        {field('destination')}
      </Column>
      <RoundButton
        icon="swap-vertical"
        label="Swap start and destination"
        style={styles.swap}
        onPress={() =>
          change({ origin: values.destination, destination: values.origin })
        }
      />
      {asking && (
        <PlaceSearch
          title={ENDS[asking].question}
          around={
            asking === 'destination' && !values.origin?.isHere && values.origin
          }
          vehicle={form.vehicle}
          time={form.departAt}
          onPick={answer}
          onPickHere={() => answer(HERE)}
          onClose={() => setAsking(null)}
        />
      )}
    </Row>
  );
}

const TEXT_INDENT = 22 + space.md;

const useSheet = themedSheet(palette => ({
  card: {
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.xl,
    backgroundColor: palette.page,
  },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.driveTouch + space.xs,
    paddingVertical: space.sm,
  },
  error: { paddingLeft: TEXT_INDENT, paddingBottom: space.sm },
  divider: {
    height: 1,
    marginLeft: TEXT_INDENT,
    backgroundColor: palette.line,
  },
  swap: { backgroundColor: palette.card },
}));
