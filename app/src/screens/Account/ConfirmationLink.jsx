import { useEffect, useState } from 'react';
import LinkOutcome from '../../components/account/LinkOutcome';
import ActionButton from '../../components/common/ActionButton';
import StateMessage from '../../components/common/StateMessage';
import Page from '../../components/layout/Page';
import { useEmailConfirmation } from '../../hooks/useAccountTasks';
import { useProfile } from '../../hooks/useProfile';

export default function ConfirmationLink({ navigation, route }) {
  const token = route.params?.token;
  const { email, isEmailProved } = useProfile().profile;
  const [isConfirmed, setIsConfirmed] = useState(false);
  const { run, fault } = useEmailConfirmation({
    onDone: () => setIsConfirmed(true),
  });

  useEffect(() => {
    run({ token });
  }, [run, token]);

  const openSettings = () => navigation.popTo('EmailSettings');
  // A second tap on the link that did the job is no failure.
  const isNeedless = isEmailProved && fault?.status === 410;
  return (
    <Page title="Email">
      {isConfirmed || isNeedless ? (
        <StateMessage
          icon="email-check"
          tone="good"
          title={isNeedless ? 'This link is used up' : 'Email confirmed'}
          message={
            isNeedless
              ? `You sign in as ${email}, which is already confirmed.`
              : `You sign in as ${email}.`
          }
          action={{ label: 'Done', onPress: navigation.popToTop }}
        >
          {isNeedless && (
            <ActionButton
              label="Change my email"
              look="plain"
              scale="small"
              onPress={openSettings}
            />
          )}
        </StateMessage>
      ) : (
        <LinkOutcome
          fault={fault}
          onRetry={() => run({ token })}
          onRenew={openSettings}
        />
      )}
    </Page>
  );
}
