import { useDispatch, useSelector } from 'react-redux';
import {
  askPermission,
  obtainPermission,
  selectCanLocate,
  selectPermissions,
} from '../store/slices/permissions';
import { useDevice } from './useDevice';

/** The `location` and `notifications` permissions, and how to get them. */
export function useDeviceAccess() {
  const dispatch = useDispatch();
  const { permissions } = useDevice();
  return {
    ...useSelector(selectPermissions),
    canLocate: useSelector(selectCanLocate),
    ask: name => dispatch(askPermission(name)),
    obtain: name => dispatch(obtainPermission(name)),
    openSettings: () => permissions.openSettings(),
  };
}
