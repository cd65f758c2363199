import { useState } from 'react';
import { formatMetres } from '@zoneahead/core/format/amounts';
import AccountHero from '../../components/account/AccountHero';
import SignOutPrompt from '../../components/account/SignOutPrompt';
import MenuRow from '../../components/common/MenuRow';
import Panel from '../../components/common/Panel';
import RowGroup from '../../components/common/RowGroup';
import SyncNotices from '../../components/common/SyncNotices';
import FeedbackSheet from '../../components/feedback/FeedbackSheet';
import Page from '../../components/layout/Page';
import { useProfile } from '../../hooks/useProfile';

const ONE_ROW = { paddingVertical: 0 };

export default function AccountMenu({ navigation }) {
  const { profile } = useProfile();
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const goTo = screen => () => navigation.navigate(screen);

  return (
    <Page hero={<AccountHero name={profile.name} email={profile.email} />}>
      <SyncNotices />
      {!profile.isEmailProved && (
        <Panel tone="caution" style={ONE_ROW}>
          <MenuRow
            icon="email-alert"
            tone="caution"
            title="Confirm your email"
            detail="So you can always get back in"
            onPress={goTo('EmailSettings')}
          />
        </Panel>
      )}
      <RowGroup>
        <MenuRow
          icon="alert"
          title="Zone alerts"
          detail={`${formatMetres(profile.alertDistanceM)} ahead, voice ${profile.voiceAlerts ? 'on' : 'off'}`}
          onPress={goTo('AlertSettings')}
        />
        <MenuRow
          icon="bell-ring"
          title="Reminders"
          detail="When to hear about MOT and insurance"
          onPress={goTo('ReminderSettings')}
        />
      </RowGroup>
      <RowGroup>
        <MenuRow
          icon="card-account-details"
          title="Profile"
          detail={
            profile.postcode
              ? `${profile.name}, ${profile.postcode}`
              : 'Name, postcode, email and password'
          }
          onPress={goTo('Profile')}
        />
        <MenuRow
          icon="account-multiple-plus"
          title="Refer a friend"
          detail={`Your code is ${profile.referralCode}`}
          onPress={goTo('Referral')}
        />
        <MenuRow
          icon="message-star"
          title="Send feedback"
          onPress={() => setOverlay('feedback')}
        />
        <MenuRow
          icon="information"
          title="About and privacy"
          onPress={goTo('About')}
        />
      </RowGroup>
      <RowGroup>
        <MenuRow
          icon="logout"
          title="Sign out"
          trailing={false}
          onPress={() => setOverlay('sign-out')}
        />
        <MenuRow
          icon="delete"
          tone="danger"
          title="Delete account"
          onPress={goTo('DeleteAccount')}
        />
      </RowGroup>
      {overlay === 'feedback' && <FeedbackSheet onClose={closeOverlay} />}
      {overlay === 'sign-out' && <SignOutPrompt onClose={closeOverlay} />}
    </Page>
  );
}
