import { createSelector } from '@reduxjs/toolkit';
import { remindersFor } from '@zoneahead/core/dues/dueReminders';
import { needsPaying } from '@zoneahead/core/dues/dues';
import { selectDues } from '../slices/dues';

const noticesFor = due =>
  remindersFor(due).map(({ name, ...reminder }) => ({
    ...reminder,
    id: `due/${due.id}/${name}`,
    link: 'zoneahead://to-pay',
  }));

export const selectDueNotices = createSelector(selectDues, dues =>
  dues.filter(needsPaying).flatMap(noticesFor),
);
