import { contactRules } from '@zoneahead/core/schemas/account';
import {
  leadingTo,
  NameField,
  sending,
} from '../../components/account/accountFields';
import FormFault from '../../components/account/FormFault';
import ActionButton from '../../components/common/ActionButton';
import LeaveGuard from '../../components/common/LeaveGuard';
import MenuRow from '../../components/common/MenuRow';
import RowGroup from '../../components/common/RowGroup';
import TextField from '../../components/common/TextField';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import { useProfileSave } from '../../hooks/useAccountTasks';
import { useProfile } from '../../hooks/useProfile';
import { useRuledForm } from '../../hooks/useRuledForm';
import { toastDone } from '../../utils/toasts';

const asTyped = ({ name, postcode }) => ({ name, postcode: postcode ?? '' });

export default function Profile({ navigation }) {
  const { profile } = useProfile();
  const { run, isBusy, fault } = useProfileSave({
    onDone({ isSent }) {
      form.reset(asTyped(contactRules.cast(form.getValues())));
      if (isSent) toastDone('Profile saved');
    },
  });
  const form = useRuledForm(contactRules, asTyped(profile), fault);
  const { isDirty } = form.formState;
  const submit = form.handleSubmit(details => run(details));

  return (
    <Page title="Profile">
      <Column>
        <NameField
          control={form.control}
          readOnly={isBusy}
          {...leadingTo(form, 'postcode')}
        />
        <TextField
          control={form.control}
          name="postcode"
          readOnly={isBusy}
          label="Postcode (optional)"
          hint="Filled in for you when you book an MOT."
          autoComplete="postal-code"
          autoCapitalize="characters"
          autoCorrect={false}
          {...sending(submit)}
        />
      </Column>
      <FormFault fault={fault} form={form} />
      <ActionButton
        label="Save"
        disabled={!isDirty}
        isBusy={isBusy}
        onPress={submit}
      />
      <Section title="Signing in">
        <RowGroup>
          <MenuRow
            icon="email"
            title="Email"
            detail={profile.email}
            onPress={() => navigation.navigate('EmailSettings')}
          />
          <MenuRow
            icon="lock"
            title={profile.hasPassword ? 'Change password' : 'Set a password'}
            detail={!profile.hasPassword && 'You sign in by email link'}
            onPress={() => navigation.navigate('PasswordSettings')}
          />
        </RowGroup>
      </Section>
      <LeaveGuard when={isDirty && !isBusy} />
    </Page>
  );
}
