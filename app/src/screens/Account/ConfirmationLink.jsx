import { useEffect, useState } from 'react';
import LinkOutcome from '../../components/account/LinkOutcome';
import StateMessage from '../../components/common/StateMessage';
import Page from '../../components/layout/Page';
import { useEmailConfirmation } from '../../hooks/useAccountTasks';
import { useProfile } from '../../hooks/useProfile';

export default function ConfirmationLink({ navigation, route }) {
  const token = route.params?.token;
  const { email } = useProfile().profile;
  const [isConfirmed, setIsConfirmed] = useState(false);
  const { run, fault } = useEmailConfirmation({
    onDone: () => setIsConfirmed(true),
  });

  useEffect(() => {
    run({ token });
  }, [run, token]);

  return (
    <Page title="Email">
      {isConfirmed ? (
        <StateMessage
          icon="email-check"
          tone="good"
          title="Email confirmed"
          message={`You sign in as ${email}.`}
          action={{ label: 'Done', onPress: navigation.popToTop }}
        />
      ) : (
        <LinkOutcome
          fault={fault}
          onRetry={() => run({ token })}
          onRenew={() => navigation.popTo('EmailSettings')}
        />
      )}
    </Page>
  );
}
