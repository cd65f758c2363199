import { createSelector } from '@reduxjs/toolkit';
import { remindersFor } from '@zoneahead/core/dues/dueReminders';
import { needsPaying } from '@zoneahead/core/dues/dues';
import { LINKS } from '../../config/links';
import { selectDues } from '../slices/dues';

const canBePaid = due => needsPaying(due) && !due.isPastDeadline;

export const selectDueNotices = createSelector(selectDues, dues =>
  remindersFor(dues.filter(canBePaid)).map(reminder => ({
    ...reminder,
    id: `due/${reminder.id}`,
    link: LINKS.toPay,
  })),
);
