import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { formatCount } from '@zoneahead/core/format/amounts';
import { LONGEST_COMMENT } from '@zoneahead/core/schemas/feedback';
import { space } from '../../config/tokens';
import { useFeedbackForm } from '../../hooks/useFeedback';
import ActionButton from '../common/ActionButton';
import FieldNote from '../common/FieldNote';
import TextField from '../common/TextField';
import Words from '../common/Words';
import Column from '../layout/Column';
import Sheet from '../layout/Sheet';
import StarField from './StarField';

// The sheet rises above the keyboard only for its own kind of input.
const renderSheetInput = props => <BottomSheetTextInput {...props} />;

function FeedbackForm({ onSent }) {
  const { control, draft, isBusy, problem, send } = useFeedbackForm(onSent);
  return (
    <>
      <StarField control={control} name="rating" />
      <TextField
        multiline
        control={control}
        name="comment"
        label="Comments (optional)"
        placeholder="A missed warning, a wrong price, an idea"
        hint={`${formatCount(draft.comment.length)} of ${formatCount(LONGEST_COMMENT)} characters`}
        contentStyle={styles.comment}
        render={renderSheetInput}
      />
      <FieldNote error={problem} />
      <Column gap="sm">
        <ActionButton label="Send feedback" isBusy={isBusy} onPress={send} />
        <Words muted centred kind="detail">
          It goes only to us, with your email address.
        </Words>
      </Column>
    </>
  );
}

export default function FeedbackSheet({ onClose }) {
  return (
    <Sheet title="How is ZoneAhead doing?" onClose={onClose}>
      <FeedbackForm onSent={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Margins, since a long comment would scroll through padding into the label.
  comment: {
    minHeight: 80,
    maxHeight: 136,
    marginVertical: space.md,
    paddingTop: 0,
    paddingBottom: 0,
  },
});
