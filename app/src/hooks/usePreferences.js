import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  preferencesChanged,
  selectPreferences,
} from '../store/slices/preferences';

/** Choices kept only on this phone: `[preferences, change]`. */
export function usePreferences() {
  const dispatch = useDispatch();
  return [
    useSelector(selectPreferences),
    useCallback(changes => dispatch(preferencesChanged(changes)), [dispatch]),
  ];
}
