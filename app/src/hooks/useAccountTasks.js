import {
  changeProfile,
  confirmEmail,
  readReferrals,
  requestEmailConfirmation,
  setPassword,
} from '../store/slices/profile';
import { deleteAccount, signOut } from '../store/slices/session';
import { useRemote } from './useRemote';
import { useTask } from './useTask';

export const useProfileSave = options => useTask(changeProfile, options);
export const usePasswordSave = options => useTask(setPassword, options);
export const useConfirmationRequest = options =>
  useTask(requestEmailConfirmation, options);
export const useEmailConfirmation = options => useTask(confirmEmail, options);
export const useSignOut = () => useTask(signOut);
export const useAccountDeletion = () => useTask(deleteAccount);
export const useReferralTally = () => useRemote(readReferrals);
