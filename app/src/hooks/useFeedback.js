import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { feedbackRules } from '@zoneahead/core/schemas/feedback';
import {
  dismissOffer,
  draftChanged,
  selectFeedbackDraft,
  selectIsFeedbackOffered,
  sendFeedback,
} from '../store/slices/feedback';
import { toastDone } from '../utils/toasts';
import { useRuledForm } from './useRuledForm';
import { useTask } from './useTask';

/** The feedback form. What is typed is kept until it has been sent. */
export function useFeedbackForm(onSent) {
  const dispatch = useDispatch();
  const draft = useSelector(selectFeedbackDraft);
  const { run, isBusy, fault } = useTask(sendFeedback, {
    onDone({ isSent }) {
      if (isSent) toastDone('Thank you. Your feedback is with us.');
      onSent();
    },
  });
  const { control, handleSubmit, subscribe } = useRuledForm(
    feedbackRules,
    draft,
    fault,
  );
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(draftChanged(values)),
      }),
    [subscribe, dispatch],
  );
  return {
    control,
    draft,
    isBusy,
    problem: fault?.fields ? undefined : fault?.message,
    send: handleSubmit(values => run(values)),
  };
}

export function useFeedbackOffer() {
  const dispatch = useDispatch();
  return {
    isOffered: useSelector(selectIsFeedbackOffered),
    dismiss: () => dispatch(dismissOffer()),
  };
}
