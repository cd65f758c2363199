import Introduction from '../../components/account/Introduction';
import PasswordForm from '../../components/account/PasswordForm';
import Page from '../../components/layout/Page';
import { usePasswordSave } from '../../hooks/useAccountTasks';
import { useProfile } from '../../hooks/useProfile';
import { toastDone } from '../../utils/toasts';

export default function PasswordSettings({ navigation }) {
  const { hasPassword } = useProfile().profile;
  const save = usePasswordSave({
    onDone() {
      toastDone('Password saved');
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <Page title="Password">
      <Introduction
        icon="lock"
        title={hasPassword ? 'Change your password' : 'Set a password'}
      >
        You stay signed in here. Any other phones will be signed out.
      </Introduction>
      <PasswordForm task={save} asksCurrent={hasPassword} />
    </Page>
  );
}
