import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline, selectIsStalled } from '../store/slices/connection';
import { damageDismissed, selectHasDamage } from '../store/slices/damage';
import {
  refusalDismissed,
  resendRefused,
  selectPendingWrites,
  selectRefusedWrites,
  sendWaitingWrites,
} from '../store/slices/outbox';
import { useTask } from './useTask';

export const useIsOnline = () => useSelector(selectIsOnline);

export const useSendNow = () => useTask(sendWaitingWrites);

export function useSyncStatus() {
  const dispatch = useDispatch();
  return {
    isOnline: useIsOnline(),
    isStalled: useSelector(selectIsStalled),
    waitingCount: useSelector(selectPendingWrites).length,
    refused: useSelector(selectRefusedWrites),
    hasDamage: useSelector(selectHasDamage),
    dismissDamage: () => dispatch(damageDismissed()),
    resend: id => dispatch(resendRefused(id)),
    dismiss: id => dispatch(refusalDismissed(id)),
  };
}
