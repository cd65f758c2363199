import { newcomerRules } from '@zoneahead/core/schemas/account';
import {
  leadingTo,
  NameField,
  ReferralField,
  sending,
} from '../../components/account/accountFields';
import FormFault from '../../components/account/FormFault';
import Introduction from '../../components/account/Introduction';
import ProvedAddress from '../../components/account/ProvedAddress';
import ActionButton from '../../components/common/ActionButton';
import Words from '../../components/common/Words';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import { useRuledForm } from '../../hooks/useRuledForm';
import { useEmailSignIn } from '../../hooks/useSignIn';

function Newcomer({ email, evidence, typedEarlier }) {
  const { run, isBusy, fault } = useEmailSignIn();
  const form = useRuledForm(
    newcomerRules,
    { name: '', referralCode: '', ...typedEarlier },
    fault,
  );
  const submit = form.handleSubmit(details => run({ ...evidence, ...details }));
  return (
    <>
      <Introduction icon="account-plus" title="Finish your account">
        <Words kind="title">{email}</Words> is new to ZoneAhead. What should we
        call you?
      </Introduction>
      <Column>
        <NameField
          control={form.control}
          {...leadingTo(form, 'referralCode')}
        />
        <ReferralField control={form.control} {...sending(submit)} />
      </Column>
      <FormFault fault={fault} form={form} />
      <ActionButton label="Create account" isBusy={isBusy} onPress={submit} />
    </>
  );
}

// It takes a tap, so a stranger's link cannot slip a driver into another account.
function Returner({ email, evidence }) {
  const { run, isBusy, fault } = useEmailSignIn();
  return (
    <>
      <Introduction icon="account-check" title="Welcome back">
        This link signs you in as <Words kind="title">{email}</Words>.
      </Introduction>
      <FormFault fault={fault} />
      <ActionButton
        label="Continue"
        isBusy={isBusy}
        onPress={() => run(evidence)}
      />
    </>
  );
}

export default function FinishSignIn({ navigation, route }) {
  const evidence = route.params;
  const typedEarlier = navigation
    .getState()
    .routes.find(({ name }) => name === 'EmailEntry')?.params.newcomer;
  return (
    <Page title="Sign in by email">
      <ProvedAddress purpose="sign-in" evidence={evidence}>
        {({ email, isNew }) =>
          isNew ? (
            <Newcomer {...{ email, evidence, typedEarlier }} />
          ) : (
            <Returner email={email} evidence={evidence} />
          )
        }
      </ProvedAddress>
    </Page>
  );
}
