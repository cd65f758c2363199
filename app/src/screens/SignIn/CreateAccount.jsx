import { useEffect } from 'react';
import { signUpRules } from '@zoneahead/core/schemas/account';
import {
  EmailField,
  leadingTo,
  NameField,
  NewPasswordField,
  ReferralField,
  sending,
} from '../../components/account/accountFields';
import FormFault from '../../components/account/FormFault';
import Introduction from '../../components/account/Introduction';
import ActionButton from '../../components/common/ActionButton';
import LeaveGuard from '../../components/common/LeaveGuard';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import { useRuledForm } from '../../hooks/useRuledForm';
import { useSignUp } from '../../hooks/useSignIn';

export default function CreateAccount({ navigation, route }) {
  const { email = '', referralCode = '' } = route.params ?? {};
  const { run, isBusy, fault } = useSignUp();
  const form = useRuledForm(
    signUpRules,
    { name: '', email, password: '', referralCode },
    fault,
  );
  const { control, setValue } = form;
  const submit = form.handleSubmit(details => run(details));

  // A friend's link may be opened when this form is already showing.
  useEffect(
    () => setValue('referralCode', referralCode),
    [setValue, referralCode],
  );

  const isTaken = fault?.code === 'email-taken' && form.formState.errors.email;
  const signInInstead = () =>
    navigation.popTo('SignIn', { email: form.getValues('email') });
  const emailInstead = () =>
    navigation.navigate('EmailEntry', {
      purpose: 'sign-in',
      email: form.getValues('email'),
      newcomer: {
        name: form.getValues('name'),
        referralCode: form.getValues('referralCode'),
      },
    });

  return (
    <Page title="Create an account">
      <Introduction icon="account-plus" title="Welcome to ZoneAhead">
        It's free, and we never track where you drive.
      </Introduction>
      <Column>
        <NameField control={control} {...leadingTo(form, 'email')} />
        <EmailField control={control} {...leadingTo(form, 'password')} />
        {isTaken && (
          <ActionButton
            label="Sign in with this email"
            look="tonal"
            scale="small"
            onPress={signInInstead}
          />
        )}
        <NewPasswordField
          control={control}
          label="Password"
          {...leadingTo(form, 'referralCode')}
        />
        <ReferralField control={control} {...sending(submit)} />
      </Column>
      <FormFault fault={fault} form={form} />
      <Column gap="xs">
        <ActionButton label="Create account" isBusy={isBusy} onPress={submit} />
        <ActionButton
          label="Use an email link instead"
          look="plain"
          scale="small"
          onPress={emailInstead}
        />
      </Column>
      <LeaveGuard when={form.formState.isDirty && !isTaken} />
    </Page>
  );
}
