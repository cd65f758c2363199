import { useState } from 'react';
import { passwordCheckRules } from '@zoneahead/core/schemas/account';
import {
  CurrentPasswordField,
  sending,
} from '../../components/account/accountFields';
import FormFault from '../../components/account/FormFault';
import Introduction from '../../components/account/Introduction';
import ActionButton from '../../components/common/ActionButton';
import MenuRow from '../../components/common/MenuRow';
import Prompt from '../../components/common/Prompt';
import RowGroup from '../../components/common/RowGroup';
import Page from '../../components/layout/Page';
import { useAccountDeletion } from '../../hooks/useAccountTasks';
import { useProfile } from '../../hooks/useProfile';
import { useRuledForm } from '../../hooks/useRuledForm';

export default function DeleteAccount() {
  const { email, hasPassword } = useProfile().profile;
  const { run, isBusy, fault } = useAccountDeletion();
  const form = useRuledForm(passwordCheckRules(hasPassword), {}, fault);
  const [isAsking, setIsAsking] = useState(false);
  const submit = form.handleSubmit(() => setIsAsking(true));

  function confirm() {
    setIsAsking(false);
    run(form.getValues());
  }

  return (
    <Page title="Delete account">
      <Introduction icon="delete" tone="danger" title="This can't be undone">
        All of this is removed at once, from our server and from this phone.
      </Introduction>
      <RowGroup>
        <MenuRow
          icon="account"
          title="Your profile"
          detail="With your settings, referrals and feedback"
        />
        <MenuRow
          icon="car"
          title="Vehicles and trips"
          detail="With their MOT history and reminders"
        />
        <MenuRow
          icon="cash-clock"
          title="Your To pay list"
          detail="Any charges on it still have to be paid"
        />
      </RowGroup>
      {hasPassword && (
        <CurrentPasswordField control={form.control} {...sending(submit)} />
      )}
      <FormFault fault={fault} form={form} />
      <ActionButton
        label="Delete my account"
        look="danger"
        isBusy={isBusy}
        onPress={submit}
      />
      {isAsking && (
        <Prompt
          isDestructive
          title="Delete for good?"
          message={`We can't bring back the account for ${email}.`}
          confirmLabel="Delete"
          cancelLabel="Keep my account"
          onConfirm={confirm}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Page>
  );
}
