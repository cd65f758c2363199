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
import Words from '../../components/common/Words';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import Row from '../../components/layout/Row';
import { space } from '../../config/tokens';
import { useRuledForm } from '../../hooks/useRuledForm';
import { useExpiredEmail, usePasswordSignIn } from '../../hooks/useSignIn';

export default function SignIn({ navigation }) {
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
        <ActionButton
          label="Forgot password?"
          look="plain"
          scale="small"
          style={styles.forgot}
          onPress={goTo('EmailEntry', { purpose: 'reset-password' })}
        />
        <FormFault fault={fault} form={form} />
        <ActionButton label="Sign in" isBusy={isBusy} onPress={submit} />
        <ActionButton
          label="Email me a link"
          icon="email-fast"
          look="tonal"
          onPress={goTo('EmailEntry', { purpose: 'sign-in' })}
        />
        <Row wrap gap={null} style={styles.newcomer}>
          <Words muted>New here?</Words>
          <ActionButton
            label="Create an account"
            look="plain"
            scale="small"
            onPress={goTo('CreateAccount')}
          />
        </Row>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  forgot: {
    alignSelf: 'flex-end',
    marginTop: -space.md,
    marginBottom: -space.sm,
  },
  newcomer: { justifyContent: 'center' },
});
