import { toastProblem } from '../utils/toasts';
import { useDevice } from './useDevice';

/** Gives a function that hands a place to the phone's maps app. */
export function useDirections() {
  const { directions } = useDevice();
  return function handOff({ lat, lng }, label) {
    directions
      .open({ lat, lng, label })
      .catch(() =>
        toastProblem("Couldn't open your maps app.", () =>
          handOff({ lat, lng }, label),
        ),
      );
  };
}
