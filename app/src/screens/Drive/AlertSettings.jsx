import { formatMetres } from '@zoneahead/core/format/amounts';
import { ALERT_DISTANCE_M } from '@zoneahead/core/schemas/account';
import ActionButton from '../../components/common/ActionButton';
import Panel from '../../components/common/Panel';
import RowGroup from '../../components/common/RowGroup';
import Stepper from '../../components/common/Stepper';
import SwitchRow from '../../components/common/SwitchRow';
import Words from '../../components/common/Words';
import AlertBanner from '../../components/drive/AlertBanner';
import Page from '../../components/layout/Page';
import Section from '../../components/layout/Section';
import { useTestAlert } from '../../hooks/useDriveAlerts';
import { usePreferences } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';

export default function AlertSettings() {
  const { profile, change } = useProfile();
  const [{ speakFreeZones }, changePreferences] = usePreferences();
  const test = useTestAlert();
  return (
    <Page
      title="Zone alerts"
      footer={
        <>
          {test.alert && (
            <AlertBanner alerts={[test.alert]} onDismiss={test.dismiss} />
          )}
          <ActionButton
            label="Play a test alert"
            icon="play"
            onPress={test.play}
          />
        </>
      }
    >
      <Section title="Alert distance">
        <Panel>
          <Stepper
            label="alert distance"
            {...ALERT_DISTANCE_M}
            step={100}
            value={profile.alertDistanceM}
            format={formatMetres}
            onChange={alertDistanceM => change({ alertDistanceM })}
          />
          <Words muted>
            You are warned this far from a zone's edge. On a fast road the
            warning comes sooner, to give you 30 seconds.
          </Words>
        </Panel>
      </Section>
      <Section title="Voice">
        <RowGroup>
          <SwitchRow
            icon="volume-high"
            title="Spoken alerts"
            detail="Music and podcasts dip while it speaks"
            value={profile.voiceAlerts}
            onChange={voiceAlerts => change({ voiceAlerts })}
          />
          <SwitchRow
            icon="check-circle"
            title="Speak free zones too"
            detail="Otherwise they show on screen in silence"
            disabled={!profile.voiceAlerts}
            value={speakFreeZones}
            onChange={value => changePreferences({ speakFreeZones: value })}
          />
        </RowGroup>
      </Section>
    </Page>
  );
}
