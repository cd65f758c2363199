import { useDispatch, useSelector } from 'react-redux';
import { changeProfile, selectProfile } from '../store/slices/profile';
import { toastProblem } from '../utils/toasts';

/** `change` shows at once and is sent when it can be; a refusal gets a toast. */
export function useProfile() {
  const dispatch = useDispatch();
  return {
    profile: useSelector(selectProfile),
    change: changes =>
      dispatch(changeProfile(changes)).catch(fault =>
        toastProblem(fault.message),
      ),
  };
}
