import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Prompt from './Prompt';

/** Asks before a screen is left `when` it holds answers that are not saved. */
export default function LeaveGuard({ when }) {
  const navigation = useNavigation();
  const [departure, setDeparture] = useState(null);
  usePreventRemove(when, ({ data }) => setDeparture(data.action));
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
