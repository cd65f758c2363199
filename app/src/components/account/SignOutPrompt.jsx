import { countOf } from '@zoneahead/core/format/amounts';
import { useSignOut } from '../../hooks/useAccountTasks';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import Notice from '../common/Notice';
import Prompt from '../common/Prompt';
import FormFault from './FormFault';

export default function SignOutPrompt({ onClose }) {
  const { run, isBusy, fault } = useSignOut();
  const { waitingCount } = useSyncStatus();
  return (
    <Prompt
      title="Sign out?"
      message="Zone alerts and reminders stop on this phone until you sign in again."
      confirmLabel="Sign out"
      isBusy={isBusy}
      onConfirm={run}
      onCancel={onClose}
    >
      {waitingCount > 0 && (
        <Notice
          icon="cloud-upload"
          message={`${countOf(waitingCount, 'change')} will be sent when you next sign in on this phone.`}
        />
      )}
      <FormFault fault={fault} />
    </Prompt>
  );
}
