import { formatDuration, formatPence } from '@zoneahead/core/format/amounts';
import { formatMoment } from '@zoneahead/core/format/dates';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { hoursLines } from '@zoneahead/core/zones/hoursWording';
import { useDriveSummary } from '../../hooks/useDriveSummary';
import IconTile from '../common/IconTile';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import Words from '../common/Words';
import ZoneRoundel from '../common/ZoneRoundel';
import DueCard from '../dues/DueCard';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Section from '../layout/Section';
import Sheet from '../layout/Sheet';
import { OUTCOME_LOOKS } from '../zones/outcomeLooks';
import VehicleButton from './VehicleButton';

function BanNotice({ zone, doubt, isUnconfirmed, penaltyPence }) {
  const penalty = penaltyPence
    ? `${formatPence(penaltyPence)} penalty`
    : 'penalty';
  return (
    <Notice
      {...OUTCOME_LOOKS.ban}
      title={`You ${doubt ? 'may have driven' : 'drove'} in the ${zone.shortName}`}
      message={`This vehicle ${isUnconfirmed ? 'may be' : 'is'} banned there. There is nothing to pay in advance: a ${penalty} may come by post.`}
    />
  );
}

function ZoneNotes({ title, notes }) {
  return (
    notes.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {notes.map(([zone, note]) => (
            <MenuRow
              key={zone.id}
              leading={<ZoneRoundel type={zone.type} />}
              title={zone.name}
              detail={note}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}

export default function DriveSummary() {
  const summary = useDriveSummary();
  if (!summary) return null;

  const { startedAt, endedAt, dues, bans, free, parkedIn, now } = summary;
  return (
    <Sheet
      title="Drive summary"
      leading={<IconTile icon="flag-checkered" />}
      onClose={summary.close}
    >
      <Column gap="xs">
        <Words kind="display">{summary.headline}</Words>
        <Row>
          <Column fill>
            <Words muted>
              {formatDuration((endedAt - startedAt) / SECOND_MS)}, ending{' '}
              {formatMoment(endedAt, now)}
            </Words>
          </Column>
          <VehicleButton onLeave={summary.close} />
        </Row>
      </Column>
      {summary.wasForgotten && (
        <Notice
          title="Drive mode ended by itself"
          message="It saw no movement for two hours, so the drive ends at your last movement."
        />
      )}
      {bans.map(ban => (
        <BanNotice key={ban.zone.id} {...ban} />
      ))}
      {summary.unwatched.map(zone => (
        <Notice
          key={zone.id}
          tone="caution"
          title={`You came near the ${zone.name}`}
          message="We have no boundary for it, so we can't tell whether you entered. If you passed its signs, it applies to this vehicle."
        />
      ))}
      {dues.map(due => (
        <DueCard key={due.id} due={due} />
      ))}
      <ZoneNotes
        title="Where you stopped"
        notes={parkedIn.map(({ zone, advice }) => [
          zone,
          [advice, ...hoursLines(zone)].join('\n'),
        ])}
      />
      <ZoneNotes
        title="Entered free of charge"
        notes={free.map(({ zone, applies, reason }) => [
          zone,
          applies ? 'It was not operating.' : reason,
        ])}
      />
    </Sheet>
  );
}
