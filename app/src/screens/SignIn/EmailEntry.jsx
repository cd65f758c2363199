import { useState } from 'react';
import { emailRules } from '@zoneahead/core/schemas/account';
import { EmailField, sending } from '../../components/account/accountFields';
import CodeForm from '../../components/account/CodeForm';
import FormFault from '../../components/account/FormFault';
import Introduction from '../../components/account/Introduction';
import ActionButton from '../../components/common/ActionButton';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import { useRuledForm } from '../../hooks/useRuledForm';
import { useEmailCode, useEmailRequest } from '../../hooks/useSignIn';

const PURPOSES = {
  'sign-in': {
    title: 'Sign in by email',
    icon: 'link-variant',
    heading: 'No password needed',
    message:
      "We'll email you a link and a code. If you're new, they create your account.",
    nextScreen: 'FinishSignIn',
  },
  'reset-password': {
    title: 'Reset password',
    icon: 'lock-reset',
    heading: 'Forgotten your password?',
    message:
      "We'll email you a link and a code, so that you can choose a new one.",
    nextScreen: 'NewPassword',
  },
};

/** Asks for an address, and then for the code that was sent to it. */
export default function EmailEntry({ navigation, route }) {
  const { purpose, email = '' } = route.params;
  const { title, icon, heading, message, nextScreen } = PURPOSES[purpose];
  const [sent, setSent] = useState(null);
  const request = useEmailRequest({ onDone: setSent });
  const check = useEmailCode({
    onDone: evidence => evidence && navigation.navigate(nextScreen, evidence),
  });
  const form = useRuledForm(emailRules, { email }, request.fault);
  const submit = form.handleSubmit(typed => request.run({ ...typed, purpose }));

  if (sent?.purpose === purpose) {
    return (
      <Page title={title}>
        <CodeForm
          {...{ purpose, sent, request, check }}
          onRetype={() => setSent(null)}
        />
      </Page>
    );
  }
  return (
    <Page title={title}>
      <Introduction icon={icon} title={heading}>
        {message}
      </Introduction>
      <EmailField control={form.control} {...sending(submit)} />
      <FormFault fault={request.fault} form={form} />
      <Column gap="xs">
        <ActionButton
          label="Send email"
          isBusy={request.isBusy}
          onPress={submit}
        />
        <ActionButton
          label="I already have a code"
          look="plain"
          scale="small"
          onPress={form.handleSubmit(typed => setSent({ ...typed, purpose }))}
        />
      </Column>
    </Page>
  );
}
