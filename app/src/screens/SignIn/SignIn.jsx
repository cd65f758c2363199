import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { signInRules } from '@zoneahead/core/schemas/account';
import {
  EmailField,
  leadingTo,
  PasswordField,
  sending,
} from '../../components/account/accountFields';
import FormFault from '../../components/account/FormFault';
import WelcomeHero from '../../components/account/WelcomeHero';
import ActionButton from '../../components/common/ActionButton';
import Notice from '../../components/common/Notice';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import Row from '../../components/layout/Row';
import { space } from '../../config/tokens';
import { useRuledForm } from '../../hooks/useRuledForm';
import { useExpiredEmail, usePasswordSignIn } from '../../hooks/useSignIn';

export default function SignIn({ navigation, route }) {
  const expiredEmail = useExpiredEmail();
  const { run, isBusy, fault } = usePasswordSignIn();
  const form = useRuledForm(
    signInRules,
    { email: expiredEmail ?? '', password: '' },
    fault,
  );
  const submit = form.handleSubmit(credentials => run(credentials));
  const goTo = (screen, params) => () =>
    navigation.navigate(screen, { email: form.getValues('email'), ...params });

  const { setValue } = form;
  useEffect(() => {
    if (route.params)
      setValue('email', route.params.email, { shouldValidate: true });
  }, [setValue, route.params]);

  return (
    <Page hero={<WelcomeHero />}>
      <Column>
        {expiredEmail && (
          <Notice
            icon="lock-clock"
            title="Please sign in again"
            message="Your sign-in has ended. Everything saved on this phone is safe."
          />
        )}
        <EmailField control={form.control} {...leadingTo(form, 'password')} />
        <PasswordField control={form.control} {...sending(submit)} />
        <Row wrap spread gap={null} style={styles.byEmail}>
          <ActionButton
            label="Email me a link"
            look="plain"
            scale="small"
            onPress={goTo('EmailEntry', { purpose: 'sign-in' })}
          />
          <ActionButton
            label="Forgot password?"
            look="plain"
            scale="small"
            onPress={goTo('EmailEntry', { purpose: 'reset-password' })}
          />
        </Row>
        <FormFault fault={fault} form={form} />
        <ActionButton label="Sign in" isBusy={isBusy} onPress={submit} />
        <ActionButton
          label="Create an account"
          look="tonal"
          onPress={goTo('CreateAccount')}
        />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  byEmail: { marginTop: -space.md, marginBottom: -space.sm },
});
