import { vehicleName } from '@zoneahead/core/vehicles/kinds';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import NumberPlate from '../common/NumberPlate';
import Panel from '../common/Panel';
import Words from '../common/Words';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { MISSING_RECORD } from './vehicleLooks';

const WITHIN_CARD = { maxWidth: '100%' };

/** Heads the questions about a new vehicle with what its lookup found. */
export default function ChosenPlate({ known, onChange }) {
  const { registration, lookupStatus, isUnknown } = known;
  const caption =
    lookupStatus === 'ok' ? vehicleName(known) : MISSING_RECORD[lookupStatus];
  return (
    <Column>
      <Panel>
        <Row wrap spread gap="xs">
          <Column gap="xs" style={WITHIN_CARD}>
            <NumberPlate registration={registration} size={20} />
            {caption && <Words kind="title">{caption}</Words>}
          </Column>
          <ActionButton
            label="Change"
            aria-label="Change registration"
            look="plain"
            scale="small"
            onPress={onChange}
          />
        </Row>
      </Panel>
      {isUnknown && (
        <Notice
          tone="caution"
          title={MISSING_RECORD.notFound}
          message="Check each character. If it is right, the vehicle may be brand new or imported, so enter it by hand."
        />
      )}
    </Column>
  );
}
