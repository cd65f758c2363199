import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Prompt from './Prompt';

const GOING_BACK = ['GO_BACK', 'POP'];

/**
 * Asks before a screen is left `when` it holds answers that are not saved.
 * Given `onStepBack`, Back goes to the screen's earlier step instead.
 */
export default function LeaveGuard({ when, onStepBack }) {
  const navigation = useNavigation();
  const [departure, setDeparture] = useState(null);
  usePreventRemove(when, ({ data: { action } }) =>
    onStepBack && GOING_BACK.includes(action.type)
      ? onStepBack()
      : setDeparture(action),
  );
  if (!departure) return null;
  return (
    <Prompt
      isDestructive
      title="Leave without saving?"
      message="What you have entered will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(departure)}
      onCancel={() => setDeparture(null)}
    />
  );
}
