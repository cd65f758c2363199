import { ENGINES, FUEL_NAMES } from '@zoneahead/core/vehicles/kinds';
import { useToday } from '../../hooks/useToday';
import TextField from '../common/TextField';
import Section from '../layout/Section';
import { BoundChoices, BoundDate } from './BoundFields';

const FUELS = Object.entries(FUEL_NAMES).map(([value, label]) => ({
  value,
  label,
}));
const HYBRID_FUELS = FUELS.filter(({ value }) => ENGINES.includes(value));

/** The facts that DVSA would supply, for typing by hand. */
export default function RecordFields({ control, vehicle }) {
  return (
    <Section title="From the log book">
      <BoundChoices
        control={control}
        name="fuelType"
        label="Fuel"
        options={FUELS}
      />
      {vehicle.fuelType === 'hybrid' && (
        <BoundChoices
          joined
          control={control}
          name="hybridFuel"
          label="The hybrid's engine"
          options={HYBRID_FUELS}
        />
      )}
      <TextField
        control={control}
        name="make"
        label="Make"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="model"
        label="Model"
        autoCapitalize="words"
      />
      <BoundDate
        control={control}
        name="firstUsedDate"
        label="First used"
        hint="The date of first registration. It helps us judge emissions."
        max={useToday()}
      />
      <BoundDate
        control={control}
        name="motExpiry"
        label="MOT expiry"
        hint="Leave this empty if it has never needed an MOT."
      />
    </Section>
  );
}
