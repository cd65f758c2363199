import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { radius, space } from '../../config/tokens';
import Column from '../layout/Column';
import ActionButton from './ActionButton';
import Words from './Words';

/** A question that needs an answer. Render it only while it is being asked. */
export default function Prompt({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Words kind="heading" role="heading">
            {title}
          </Words>
          {message ? (
            <Words muted kind="lead">
              {message}
            </Words>
          ) : null}
          {children}
          <Column gap="xs">
            <ActionButton
              label={confirmLabel}
              look={isDestructive ? 'danger' : 'main'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <ActionButton label={cancelLabel} look="plain" onPress={onCancel} />
          </Column>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    borderRadius: radius.xl,
    maxHeight: '90%',
    marginHorizontal: space.lg,
  },
  content: {
    gap: space.lg,
    paddingHorizontal: space.xxl,
    paddingBottom: space.md,
  },
});
