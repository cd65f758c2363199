import { createAction, createReducer } from '@reduxjs/toolkit';

export const noticesArranged = createAction('notices/arranged');

const keeping = (part, initial) =>
  createReducer(initial, builder =>
    builder.addCase(
      noticesArranged,
      (state, { payload }) => payload[part] ?? state,
    ),
  );

/** The time of each notice that the Notifier holds, by id. */
export const scheduledNotices = keeping('scheduled', {});

/** Ids of the notices that this account has been given. */
export const toldNotices = keeping('told', []);
