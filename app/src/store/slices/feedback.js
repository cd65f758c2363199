import { createSlice } from '@reduxjs/toolkit';
import {
  isCompletedTrip,
  isOfferDue,
  isReviewDue,
} from '@zoneahead/core/feedback/prompts';
import { accountWrites } from '../../services/accountRequests';
import { driveEnded } from '../lifecycle';
import { selectIsBusyWithDrive } from './drive';
import { submitWrite, writeQueued, writeWithdrawn } from './outbox';

const WRITE_KIND = 'feedback/send';
const NO_DRAFT = { rating: null, comment: '' };

function fallQuiet(state, { payload: now }) {
  state.isOffered = false;
  state.quietSince = now;
}

const slice = createSlice({
  name: 'feedback',
  initialState: {
    draft: NO_DRAFT,
    completedTrips: 0,
    isOffered: false,
    quietSince: null,
    reviewAskedAt: null,
  },
  reducers: {
    draftChanged(state, { payload: { rating, comment } }) {
      state.draft = { rating, comment };
    },
    offerDismissed: fallQuiet,
    feedbackGiven: fallQuiet,
    reviewAsked(state, { payload: now }) {
      state.reviewAskedAt = now;
    },
  },
  // The words are always in just one place: the draft or the outbox.
  extraReducers: builder =>
    builder
      .addCase(writeQueued, (state, { payload: write }) => {
        const isResent = 'reason' in write;
        if (write.kind === WRITE_KIND && !isResent) state.draft = NO_DRAFT;
      })
      .addCase(writeWithdrawn, (state, { payload: { write } }) => {
        if (write.kind === WRITE_KIND) state.draft = write.data;
      })
      .addCase(driveEnded, (state, { payload: drive }) => {
        if (!isCompletedTrip(drive)) return;
        state.completedTrips += 1;
        state.isOffered = isOfferDue(state, drive.at);
      }),
});

const { offerDismissed, feedbackGiven, reviewAsked } = slice.actions;
export const { draftChanged } = slice.actions;

export const selectFeedbackDraft = state => state.feedback.draft;

export const selectIsFeedbackOffered = state =>
  state.feedback.isOffered && !selectIsBusyWithDrive(state);

export const dismissOffer =
  () =>
  (dispatch, getState, { clock }) =>
    dispatch(offerDismissed(clock.now()));

/** Every rating is sent, so that a happy driver's comment is read too. */
export const sendFeedback =
  ({ rating, comment }) =>
  async (dispatch, getState, { clock, device }) => {
    const outcome = await dispatch(
      submitWrite({
        kind: WRITE_KIND,
        label: 'Your feedback',
        ...accountWrites.feedback({ rating, comment }),
      }),
    );
    const now = clock.now();
    dispatch(feedbackGiven(now));
    if (isReviewDue({ ...getState().feedback, rating }, now)) {
      dispatch(reviewAsked(now));
      // The store may decline to ask, and the driver can do nothing about it.
      device.review.request().catch(() => {});
    }
    return outcome;
  };

export default slice.reducer;
