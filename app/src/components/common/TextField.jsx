import { useController } from 'react-hook-form';
import { TextInput } from 'react-native-paper';
import { radius } from '../../config/tokens';
import Column from '../layout/Column';
import FieldNote from './FieldNote';

const OUTLINE = { borderRadius: radius.md };

/** A react-hook-form text field. Other props go to Paper's TextInput. */
export default function TextField({ control, name, label, hint, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="xs">
      <TextInput
        ref={field.ref}
        mode="outlined"
        label={label}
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
