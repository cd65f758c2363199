import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/slices/connection';
import {
  refusalDismissed,
  resendRefused,
  selectPendingWrites,
  selectRefusedWrites,
} from '../store/slices/outbox';

export const useIsOnline = () => useSelector(selectIsOnline);

export function useSyncStatus() {
  const dispatch = useDispatch();
  return {
    isOnline: useIsOnline(),
    waitingCount: useSelector(selectPendingWrites).length,
    refused: useSelector(selectRefusedWrites),
    resend: id => dispatch(resendRefused(id)),
    dismiss: id => dispatch(refusalDismissed(id)),
  };
}
