import { useSelector } from 'react-redux';
import { selectProfile } from '../store/slices/profile';
import {
  checkEvidence,
  requestSignInEmail,
  selectSession,
  signInWithEmail,
  signInWithNewPassword,
  signInWithPassword,
  signUp,
  submitEmailCode,
} from '../store/slices/session';
import { useRemote } from './useRemote';
import { useTask } from './useTask';

export const useSignUp = () => useTask(signUp);
export const usePasswordSignIn = () => useTask(signInWithPassword);
export const useEmailSignIn = () => useTask(signInWithEmail);
export const usePasswordReset = () => useTask(signInWithNewPassword);
export const useEmailRequest = options => useTask(requestSignInEmail, options);
export const useEmailCode = options => useTask(submitEmailCode, options);

export const useEvidenceCheck = (purpose, evidence) =>
  useRemote(checkEvidence, { ...evidence, purpose });

/** The address of the driver whose sign-in has run out, if there is one. */
export const useExpiredEmail = () =>
  useSelector(state =>
    selectSession(state).status === 'expired'
      ? selectProfile(state).email
      : null,
  );
