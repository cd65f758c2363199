import Toast from 'react-native-toast-message';

let offeredRetry;

function show(props, visibilityTime) {
  offeredRetry = props.onRetry;
  Toast.show({ type: 'zoneAhead', props, visibilityTime });
}

export const toastDone = message =>
  show({ message, icon: 'check-circle' }, 3000);

export const toastProblem = (message, onRetry) =>
  show({ message, icon: 'alert-circle', onRetry }, 6000);

/** Other faults are answers, which the screen shows in place. */
export function toastNetworkFault(fault, onRetry) {
  if (fault.isNetwork) toastProblem(fault.message, onRetry);
}

export const hideToast = () => Toast.hide();

/** Hides the toast that offers `onRetry`, but none that has replaced it. */
export function withdrawRetry(onRetry) {
  if (onRetry && onRetry === offeredRetry) hideToast();
}
