import { useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radius } from '../../config/tokens';
import Column from '../layout/Column';
import FieldNote from './FieldNote';
import Words from './Words';

const OUTLINE = { borderRadius: radius.md };
// Any larger, and Paper cuts the top off a floating label.
const FLOATS_UP_TO = 1.3;

/** A react-hook-form text field. Other props go to Paper's TextInput. */
export default function TextField({ control, name, label, hint, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  const floats = useWindowDimensions().fontScale <= FLOATS_UP_TO;
  return (
    <Column gap="xs">
      {!floats && (
        <Words aria-hidden kind="strong">
          {label}
        </Words>
      )}
      <TextInput
        ref={field.ref}
        mode="outlined"
        label={floats ? label : undefined}
        aria-label={label}
        value={field.value ?? ''}
        error={fieldState.invalid}
        outlineStyle={OUTLINE}
        onChangeText={field.onChange}
        // Passing over an empty field is no mistake until the form is sent.
        onBlur={field.value ? field.onBlur : undefined}
        {...rest}
      />
      <FieldNote error={fieldState.error?.message} hint={hint} />
    </Column>
  );
}
