import Introduction from '../../components/account/Introduction';
import PasswordForm from '../../components/account/PasswordForm';
import ActionButton from '../../components/common/ActionButton';
import Notice from '../../components/common/Notice';
import Page from '../../components/layout/Page';
import { usePasswordSave } from '../../hooks/useAccountTasks';

/** Follows the first email sign-in to an account that was made with a password. */
export default function ReclaimStep({ onDone }) {
  const save = usePasswordSave({ onDone });
  return (
    <Page title="Email confirmed">
      <Introduction
        icon="shield-check"
        tone="good"
        title="Set your password again"
      >
        The old one was set before this address was confirmed, so anyone could
        have chosen it. We've removed it and signed out other phones.
      </Introduction>
      <Notice message="Vehicles, trips and settings are all still here. If any aren't yours, delete them." />
      <PasswordForm task={save} />
      <ActionButton
        label="I'll sign in by email instead"
        look="plain"
        scale="small"
        onPress={onDone}
      />
    </Page>
  );
}
