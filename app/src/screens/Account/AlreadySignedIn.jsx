import StateMessage from '../../components/common/StateMessage';
import Page from '../../components/layout/Page';
import { useProfile } from '../../hooks/useProfile';

/** Answers a sign-in, reset or invitation link, and leaves it unused. */
export default function AlreadySignedIn({ navigation }) {
  const { email } = useProfile().profile;
  return (
    <Page title="Account">
      <StateMessage
        icon="account-check"
        title="You're already signed in"
        message={`This phone is signed in as ${email}. To use that link, sign out and open it again.`}
        action={{ label: 'Stay signed in', onPress: navigation.goBack }}
      />
    </Page>
  );
}
