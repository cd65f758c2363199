import ActionButton from '../common/ActionButton';

export default function ShowMore({ label, onPress }) {
  return (
    <ActionButton
      look="plain"
      scale="small"
      icon="chevron-down"
      label={label}
      onPress={onPress}
    />
  );
}
