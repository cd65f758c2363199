import Introduction from '../../components/account/Introduction';
import PasswordForm from '../../components/account/PasswordForm';
import ProvedAddress from '../../components/account/ProvedAddress';
import Words from '../../components/common/Words';
import Page from '../../components/layout/Page';
import { usePasswordReset } from '../../hooks/useSignIn';

export default function NewPassword({ route }) {
  const reset = usePasswordReset();
  return (
    <Page title="Reset password">
      <ProvedAddress purpose="reset-password" evidence={route.params}>
        {({ email }) => (
          <>
            <Introduction icon="lock-reset" title="Choose a new password">
              This is for <Words kind="title">{email}</Words>. Any other phones
              will be signed out.
            </Introduction>
            <PasswordForm task={reset} evidence={route.params} />
          </>
        )}
      </ProvedAddress>
    </Page>
  );
}
