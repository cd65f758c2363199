import { signInWithPassword } from '../store/slices/session';
import { useTask } from './useTask';

export const usePasswordSignIn = () => useTask(signInWithPassword);
