import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { lazy } from 'yup';
import {
  emailRules,
  passwordCheckRules,
} from '@zoneahead/core/schemas/account';
import {
  CurrentPasswordField,
  EmailField,
  sending,
} from '../../components/account/accountFields';
import CodeForm from '../../components/account/CodeForm';
import FormFault from '../../components/account/FormFault';
import Introduction from '../../components/account/Introduction';
import ActionButton from '../../components/common/ActionButton';
import LeaveGuard from '../../components/common/LeaveGuard';
import Words from '../../components/common/Words';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import {
  useConfirmationRequest,
  useEmailConfirmation,
} from '../../hooks/useAccountTasks';
import { useProfile } from '../../hooks/useProfile';
import { useRuledForm } from '../../hooks/useRuledForm';
import { toastDone } from '../../utils/toasts';

/** Confirms the address that the driver signed up with, or moves to another. */
export default function EmailSettings({ navigation }) {
  const { email, isEmailProved, hasPassword } = useProfile().profile;
  const [sent, setSent] = useState(null);
  const request = useConfirmationRequest({ onDone: setSent });
  const check = useEmailConfirmation({
    onDone() {
      toastDone('Email confirmed');
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const needsPassword = typed =>
    hasPassword && emailRules.cast(typed).email !== email;
  const rules = lazy(typed =>
    emailRules.concat(passwordCheckRules(needsPassword(typed))),
  );
  const form = useRuledForm(
    rules,
    { email: isEmailProved ? '' : email, currentPassword: '' },
    request.fault,
  );
  const { control, formState } = form;
  const typed = useWatch({ control });
  const submit = form.handleSubmit(details => request.run(details));

  if (sent) {
    return (
      <Page title="Email">
        <CodeForm
          purpose="confirm-email"
          {...{ sent, request, check }}
          onRetype={() => setSent(null)}
        />
      </Page>
    );
  }
  return (
    <Page title="Email">
      {isEmailProved ? (
        <Introduction icon="email-edit" title="Change your email">
          You keep signing in as <Words kind="title">{email}</Words> until you
          confirm the new address.
        </Introduction>
      ) : (
        <Introduction icon="email-alert" title="Confirm your email">
          It's your way back in if you forget your password. If it's mistyped,
          correct it here.
        </Introduction>
      )}
      <Column>
        <EmailField
          control={control}
          label={isEmailProved ? 'New email' : 'Email'}
          {...sending(submit)}
        />
        {needsPassword(typed) && (
          <CurrentPasswordField control={control} {...sending(submit)} />
        )}
      </Column>
      <FormFault fault={request.fault} form={form} />
      <Column gap="xs">
        <ActionButton
          label="Send email"
          isBusy={request.isBusy}
          onPress={submit}
        />
        {!isEmailProved && !formState.isDirty && (
          <ActionButton
            label="I already have a code"
            look="plain"
            scale="small"
            onPress={() => setSent({ email })}
          />
        )}
      </Column>
      <LeaveGuard when={formState.isDirty} />
    </Page>
  );
}
