import { useDispatch, useSelector } from 'react-redux';
import { needsPaying, totalAt } from '@zoneahead/core/dues/dues';
import { dueMarked, selectDues } from '../store/slices/dues';
import { useMinute } from './useMinute';

export function useDues() {
  const dues = useSelector(selectDues);
  const unpaid = dues.filter(needsPaying);
  return {
    dues,
    unpaid,
    settled: dues.filter(due => !needsPaying(due)).reverse(),
    totalPence: totalAt(unpaid, useMinute()),
  };
}

/** Gives `mark(status)`: open, paid or denied. */
export function useDueMarker(id) {
  const dispatch = useDispatch();
  return status => dispatch(dueMarked({ id, status }));
}
