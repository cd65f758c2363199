import { signInRules } from '@zoneahead/core/schemas/account';
import ActionButton from '../../components/common/ActionButton';
import BrandMark from '../../components/common/BrandMark';
import Notice from '../../components/common/Notice';
import TextField from '../../components/common/TextField';
import Page from '../../components/layout/Page';
import { useRuledForm } from '../../hooks/useRuledForm';
import { usePasswordSignIn } from '../../hooks/useSignIn';

export default function SignIn() {
  const { run, isBusy, fault } = usePasswordSignIn();
  const { control, handleSubmit } = useRuledForm(signInRules, {}, fault);
  return (
    <Page title="Sign in">
      <BrandMark />
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
      />
      {fault && <Notice tone="danger" message={fault.message} />}
      <ActionButton
        label="Sign in"
        isBusy={isBusy}
        onPress={handleSubmit(form => run(form))}
      />
    </Page>
  );
}
