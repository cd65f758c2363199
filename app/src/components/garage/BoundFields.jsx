// The common pickers, bound to a react-hook-form field by `control` and `name`.
import { useController } from 'react-hook-form';
import Choices from '../common/Choices';
import DateField from '../common/DateField';
import FieldNote from '../common/FieldNote';
import SwitchRow from '../common/SwitchRow';
import Words from '../common/Words';
import Column from '../layout/Column';

export function BoundChoices({ control, name, label, hint, onPick, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="sm">
      <Words kind="rowTitle">{label}</Words>
      <Choices
        label={label}
        value={field.value}
        onChange={value => {
          field.onChange(value);
          onPick?.(value);
        }}
        {...rest}
      />
      <FieldNote error={fieldState.error?.message} hint={hint} />
    </Column>
  );
}

export function BoundDate({ control, name, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
      {...rest}
    />
  );
}

export function BoundSwitch({ control, name, ...rest }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rest} />;
}
