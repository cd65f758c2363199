import { StyleSheet, View } from 'react-native';
import { space } from '../../config/tokens';
import ActionButton from './ActionButton';
import IconTile from './IconTile';
import Words from './Words';

/** An empty, offline or failed state. `action` holds ActionButton's props. */
export default function StateMessage({
  icon,
  tone,
  title,
  message,
  action,
  children,
}) {
  return (
    <View style={styles.state}>
      <IconTile round icon={icon} tone={tone} size={96} />
      <Words centred kind="heading" role="heading" aria-level={2}>
        {title}
      </Words>
      <Words centred muted kind="lead" style={styles.message}>
        {message}
      </Words>
      {action && <ActionButton {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  message: { width: '100%', maxWidth: 320, marginBottom: space.sm },
});
