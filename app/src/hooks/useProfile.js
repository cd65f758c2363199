import { useSelector } from 'react-redux';
import { changeProfile, selectProfile } from '../store/slices/profile';
import { useWrite } from './useWrite';

export function useProfile() {
  const write = useWrite();
  return {
    profile: useSelector(selectProfile),
    change: changes => write(changeProfile(changes)),
  };
}
