import { useSelector } from 'react-redux';
import { selectVehicle } from '../store/slices/garage';

/** One vehicle, or null once it has left the garage. */
export const useVehicle = id => useSelector(state => selectVehicle(state, id));
