import { useDispatch } from 'react-redux';
import { toastProblem } from '../utils/toasts';

/** Dispatches a write that shows at once. If it is refused, a toast says why. */
export function useWrite(toastLead = '') {
  const dispatch = useDispatch();
  return write =>
    dispatch(write).catch(fault => toastProblem(toastLead + fault.message));
}
