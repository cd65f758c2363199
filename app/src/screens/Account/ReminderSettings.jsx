import { countOf } from '@zoneahead/core/format/amounts';
import { REMINDER_CLOCK } from '@zoneahead/core/vehicles/reminders';
import Choices from '../../components/common/Choices';
import IconTile from '../../components/common/IconTile';
import Notice from '../../components/common/Notice';
import NotificationsOff from '../../components/common/NotificationsOff';
import Panel from '../../components/common/Panel';
import Words from '../../components/common/Words';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import Row from '../../components/layout/Row';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useProfile } from '../../hooks/useProfile';

const OPTIONS = [60, 30, 21, 14, 7, 3, 1, 0].map(days => ({
  value: days,
  label: days ? countOf(days, 'day') : 'On the day',
}));

const DEADLINES = [
  {
    setting: 'motLeadDays',
    icon: 'car-wrench',
    title: 'MOT',
    advice: 'Test in the last month and you keep your renewal date.',
  },
  {
    setting: 'insuranceLeadDays',
    icon: 'shield-car',
    title: 'Insurance',
    advice: 'A few weeks gives you time to compare quotes.',
  },
];

export default function ReminderSettings() {
  const { profile, change } = useProfile();
  const isCramped = useIsCramped();
  return (
    <Page title="Reminders">
      <NotificationsOff message="These reminders can't reach you until you turn them on." />
      <Words muted kind="lead">
        Choose how long before each date you hear from us. Reminders come at{' '}
        {REMINDER_CLOCK} UK time.
      </Words>
      {DEADLINES.map(({ setting, icon, title, advice }) => (
        <Panel key={setting}>
          <Row>
            {!isCramped && <IconTile icon={icon} />}
            <Column fill gap={null}>
              <Words kind="title" role="heading" aria-level={2}>
                {title}
              </Words>
              <Words muted kind="detail">
                {advice}
              </Words>
            </Column>
          </Row>
          <Choices
            label={`${title} reminders`}
            options={OPTIONS}
            value={profile[setting]}
            onChange={days => change({ [setting]: days })}
          />
          {profile[setting].length === 0 && (
            <Notice
              tone="caution"
              message="With none chosen, you only hear once it has expired."
            />
          )}
        </Panel>
      ))}
    </Page>
  );
}
