import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { followPosition } from '../store/slices/position';

/** Calls `onFix` while the screen is in view, without rendering anything. */
export function useLiveFix(onFix) {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => dispatch(followPosition(onFix)), [dispatch, onFix]),
  );
}
