// The fields that several account forms share, each with its keypad and autofill.
import { useState } from 'react';
import { TextInput } from 'react-native-paper';
import { LEAST_PASSWORD_LENGTH } from '@zoneahead/core/schemas/account';
import { size } from '../../config/tokens';
import Glyph from '../common/Glyph';
import TextField from '../common/TextField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const THUMB_SIZED = { width: size.touch, height: size.touch };

export const NameField = props => (
  <TextField
    name="name"
    label="Name"
    autoComplete="name"
    autoCapitalize="words"
    {...props}
  />
);

export const EmailField = props => (
  <TextField
    name="email"
    label="Email"
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    {...VERBATIM}
    {...props}
  />
);

export const ReferralField = props => (
  <TextField
    name="referralCode"
    label="Referral code (optional)"
    autoComplete="off"
    autoCapitalize="characters"
    autoCorrect={false}
    {...props}
  />
);

const OpenEye = props => <Glyph name="eye-outline" {...props} />;
const ShutEye = props => <Glyph name="eye-off-outline" {...props} />;

export function PasswordField(props) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      name="password"
      label="Password"
      autoComplete="current-password"
      secureTextEntry={!isShown}
      right={
        <TextInput.Icon
          icon={isShown ? ShutEye : OpenEye}
          accessibilityLabel={isShown ? 'Hide password' : 'Show password'}
          forceTextInputFocus={false}
          style={THUMB_SIZED}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...VERBATIM}
      {...props}
    />
  );
}

export const NewPasswordField = props => (
  <PasswordField
    label="New password"
    autoComplete="new-password"
    hint={`At least ${LEAST_PASSWORD_LENGTH} characters. Try three random words.`}
    {...props}
  />
);

export const CurrentPasswordField = props => (
  <PasswordField name="currentPassword" label="Current password" {...props} />
);

/** Props for a field whose return key moves on to the field `name`. */
export const leadingTo = (form, name) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
});

/** Props for a field whose return key sends the form. */
export const sending = submit => ({
  enterKeyHint: 'go',
  onSubmitEditing: submit,
});
