import { useDispatch, useSelector } from 'react-redux';
import { describeTotal, sortDues } from '@zoneahead/core/dues/dues';
import { dueMarked, selectDues } from '../store/slices/dues';
import { useMinute } from './useMinute';

export function useDues() {
  const dues = useSelector(selectDues);
  const now = useMinute();
  const sorted = sortDues(dues, now);
  return { dues, ...sorted, total: describeTotal(sorted.payable, now) };
}

/** Gives `mark(status)`: open, paid or denied. */
export function useDueMarker(id) {
  const dispatch = useDispatch();
  return status => dispatch(dueMarked({ id, status }));
}
