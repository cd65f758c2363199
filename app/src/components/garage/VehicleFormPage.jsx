import { useFormState } from 'react-hook-form';
import { CATEGORY_NAMES } from '@zoneahead/core/vehicles/kinds';
import ActionButton from '../common/ActionButton';
import FieldNote from '../common/FieldNote';
import TextField from '../common/TextField';
import Page from '../layout/Page';
import Section from '../layout/Section';
import { BoundChoices, BoundDate } from './BoundFields';
import EmissionFields from './EmissionFields';
import { CATEGORY_ICONS } from './vehicleLooks';

const CATEGORIES = Object.entries(CATEGORY_NAMES).map(([value, label]) => ({
  value,
  label,
  icon: CATEGORY_ICONS[value],
}));

/**
 * The questions that adding and editing share. `vehicle` is as the answers so
 * far would leave it, and `children` follow the question about its type.
 */
export default function VehicleFormPage({
  title,
  lead,
  form,
  vehicle,
  problem,
  save,
  children,
}) {
  const { control } = form;
  // Repeated by the button, since the field itself may have scrolled away.
  const [firstError] = Object.values(useFormState({ control }).errors);
  return (
    <Page
      title={title}
      footer={
        <>
          <FieldNote error={firstError?.message ?? problem} />
          <ActionButton {...save} />
        </>
      }
    >
      {lead}
      <BoundChoices
        control={control}
        name="category"
        label="What type of vehicle is it?"
        hint="Zones charge by type. A pick-up or camper marked N1 in its log book counts as a van."
        options={CATEGORIES}
      />
      {children}
      {vehicle.category && <EmissionFields form={form} vehicle={vehicle} />}
      <Section title="Optional">
        <BoundDate
          control={control}
          name="insuranceExpiry"
          label="Insurance expiry"
          hint="We'll remind you before it runs out."
        />
        <TextField control={control} name="nickname" label="Nickname" />
      </Section>
    </Page>
  );
}
