import { StyleSheet } from 'react-native';
import ReferralTally from '../../components/account/ReferralTally';
import ActionButton from '../../components/common/ActionButton';
import IconTile from '../../components/common/IconTile';
import TimelineStep from '../../components/common/TimelineStep';
import Words from '../../components/common/Words';
import Column from '../../components/layout/Column';
import NavyHero from '../../components/layout/NavyHero';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import { radius } from '../../config/tokens';
import { useReferralTally } from '../../hooks/useAccountTasks';
import { useDevice } from '../../hooks/useDevice';
import { usePalette } from '../../hooks/usePalette';
import { useProfile } from '../../hooks/useProfile';
import { toastProblem } from '../../utils/toasts';

const STEPS = [
  [
    'share-variant',
    'Share your code',
    'Save a friend from a surprise penalty.',
  ],
  ['account-plus', 'They sign up', 'They enter it as they create an account.'],
  ['car', 'They add a vehicle', 'That makes it a successful referral.'],
];

// Offline there is no link to add, and the code is enough.
const invitation = (code, link = '') =>
  `ZoneAhead warns you before the Congestion Charge, the ULEZ and Clean Air Zones. Sign up with my code ${code}. ${link}`.trim();

export default function Referral() {
  const { onHero, onHeroMuted } = usePalette();
  const { referralCode } = useProfile().profile;
  const tally = useReferralTally();
  const device = useDevice();
  const share = () =>
    device.share
      .text(invitation(referralCode, tally.data?.link))
      .catch(() => toastProblem("Couldn't open sharing.", share));

  return (
    <Page title="Refer a friend">
      <NavyHero style={styles.card}>
        <Column gap="xs">
          <Words centred kind="strong" color={onHeroMuted}>
            Your referral code
          </Words>
          <Words
            centred
            selectable
            adjustsFontSizeToFit
            kind="figure"
            numberOfLines={1}
            color={onHero}
            style={styles.code}
          >
            {referralCode}
          </Words>
        </Column>
        <ActionButton
          label="Share my code"
          icon="share-variant"
          look="lime"
          onPress={share}
        />
      </NavyHero>
      <ReferralTally {...tally} />
      <Section title="How it works">
        <Column gap={null}>
          {STEPS.map(([icon, title, detail], position) => (
            <TimelineStep
              key={title}
              marker={<IconTile round icon={icon} size={40} />}
              isLast={position === STEPS.length - 1}
            >
              <Words kind="rowTitle">{title}</Words>
              <Words muted kind="detail">
                {detail}
              </Words>
            </TimelineStep>
          ))}
        </Column>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero },
  code: { letterSpacing: 2 },
});
