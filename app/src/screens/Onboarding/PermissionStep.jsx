import HeroEmblem from '../../components/account/HeroEmblem';
import ActionButton from '../../components/common/ActionButton';
import MenuRow from '../../components/common/MenuRow';
import RowGroup from '../../components/common/RowGroup';
import Words from '../../components/common/Words';
import Column from '../../components/layout/Column';
import NavyHero from '../../components/layout/NavyHero';
import Page from '../../components/layout/Page';
import { space } from '../../config/tokens';
import { usePalette } from '../../hooks/usePalette';

const FILLING = { flexGrow: 4, justifyContent: 'space-between', gap: space.sm };

const STEPS = {
  location: {
    progress: 'Step 1 of 2',
    icon: 'navigation-variant',
    title: 'See zones coming',
    request: 'Next, your phone asks about location.',
    reasons: [
      {
        icon: 'alert',
        title: 'A warning before you enter',
        detail: 'With time to turn off, and the price for your vehicle',
      },
      {
        icon: 'gas-station',
        title: 'Parking and fuel near you',
        detail: 'The nearest car parks and the cheapest pumps',
      },
      {
        icon: 'shield-lock',
        title: 'We never track your drives',
        detail: 'Used in the background only during a drive that you start',
      },
    ],
  },
  notifications: {
    progress: 'Step 2 of 2',
    icon: 'bell-ring',
    title: 'Hear in good time',
    request: 'Next, your phone asks about notifications.',
    reasons: [
      {
        icon: 'cellphone-message',
        title: 'Alerts over your satnav',
        detail:
          'Zone warnings reach you in other apps, and with the screen off',
      },
      {
        icon: 'calendar-clock',
        title: 'MOT and insurance',
        detail: 'Reminders well before each one runs out',
      },
      {
        icon: 'cash-clock',
        title: 'Charges to pay',
        detail: 'A nudge before a charge turns into a penalty',
      },
    ],
  },
};

/** Says what a permission is for, before the system asks for it. */
export default function PermissionStep({ name, onAsk, onSkip }) {
  const { onHero, onHeroMuted } = usePalette();
  const { progress, icon, title, request, reasons } = STEPS[name];
  return (
    <Page
      hero={
        <NavyHero style={FILLING}>
          <Words centred kind="strong" color={onHeroMuted}>
            {progress}
          </Words>
          <HeroEmblem icon={icon} />
          <Column gap="xs">
            <Words centred kind="display" role="heading" color={onHero}>
              {title}
            </Words>
            <Words centred color={onHeroMuted}>
              {request}
            </Words>
          </Column>
        </NavyHero>
      }
      footer={
        <>
          <ActionButton label="Continue" onPress={onAsk} />
          <ActionButton
            label="Not now"
            look="plain"
            scale="small"
            onPress={onSkip}
          />
        </>
      }
    >
      <RowGroup>
        {reasons.map(reason => (
          <MenuRow key={reason.title} {...reason} />
        ))}
      </RowGroup>
    </Page>
  );
}
