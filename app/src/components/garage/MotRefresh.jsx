import { useMotRefresh } from '../../hooks/useVehicleTasks';
import { toastDone, toastProblem } from '../../utils/toasts';
import ActionButton from '../common/ActionButton';

const SETBACKS = {
  stale: 'DVSA sent an older record, so we kept the one you have.',
  notFound: 'DVSA has no record of this registration.',
};

const tellOutcome = outcome =>
  outcome in SETBACKS
    ? toastProblem(SETBACKS[outcome])
    : toastDone('MOT history is up to date');

/** A button that asks DVSA again. Other props are ActionButton's. */
export default function MotRefresh({ vehicleId, ...button }) {
  const { run, isBusy, canRun } = useMotRefresh(vehicleId, tellOutcome);
  if (!canRun) return null;

  async function refresh() {
    const { fault } = await run(vehicleId);
    if (fault?.kind === 'refused') toastProblem(fault.message);
  }

  return (
    <ActionButton
      icon="refresh"
      scale="small"
      isBusy={isBusy}
      onPress={refresh}
      {...button}
    />
  );
}
