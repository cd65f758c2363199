import { useState } from 'react';
import { judgeCompliance } from '@zoneahead/core/vehicles/compliance';
import { euroName } from '@zoneahead/core/vehicles/complianceStandards';
import { isOfHistoricAge } from '@zoneahead/core/vehicles/deadlines';
import { EURO_LEVELS } from '@zoneahead/core/vehicles/kinds';
import { useToday } from '../../hooks/useToday';
import LinkButton from '../common/LinkButton';
import RowGroup from '../common/RowGroup';
import Section from '../layout/Section';
import { BoundChoices, BoundSwitch } from './BoundFields';
import ComplianceVerdict from './ComplianceVerdict';
import ShowMore from './ShowMore';

const OFFICIAL_CHECKER = 'https://tfl.gov.uk/modes/driving/check-your-vehicle/';

const ANSWERS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Not sure' },
];

const euroOptions = category => [
  ...EURO_LEVELS.map(value => ({
    value,
    label: euroName(value, category),
  })),
  { value: null, label: "Don't know" },
];

/** Explains the default, and asks only where the vehicle's age cannot settle it. */
export default function EmissionFields({
  form: { control, setValue },
  vehicle,
}) {
  const today = useToday();
  const verdict = judgeCompliance(vehicle);
  const [isDisputed, setIsDisputed] = useState(false);
  const [knowsEuro, setKnowsEuro] = useState(vehicle.euroStandard !== null);
  const isAsked = isDisputed || !['date', 'electric'].includes(verdict.basis);
  const dispute = () => setIsDisputed(true);

  // A yes or no outranks the Euro standard, so the newer answer clears it.
  function trustEuro(level) {
    dispute();
    if (level) setValue('zoneCompliant', null, { shouldDirty: true });
  }

  return (
    <Section title="Emissions">
      <ComplianceVerdict verdict={verdict} />
      {isAsked ? (
        <>
          <BoundChoices
            joined
            control={control}
            name="zoneCompliant"
            label="Does it meet the ULEZ and clean air zone standard?"
            options={ANSWERS}
            onPick={dispute}
          />
          <LinkButton label="Check it free" url={OFFICIAL_CHECKER} />
          {knowsEuro ? (
            <BoundChoices
              control={control}
              name="euroStandard"
              label="Euro standard"
              hint="Newer V5C log books show it."
              options={euroOptions(vehicle.category)}
              onPick={trustEuro}
            />
          ) : (
            <ShowMore
              label="I know its Euro standard"
              onPress={() => setKnowsEuro(true)}
            />
          )}
        </>
      ) : (
        <ShowMore label="Give a different answer" onPress={dispute} />
      )}
      {(vehicle.historicTaxClass || isOfHistoricAge(vehicle, today)) && (
        <RowGroup>
          <BoundSwitch
            control={control}
            name="historicTaxClass"
            icon="car-convertible"
            title="Taxed as historic"
            detail="Most emission zones exempt this tax class. Age alone is not enough."
          />
        </RowGroup>
      )}
    </Section>
  );
}
