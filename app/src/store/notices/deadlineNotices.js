const NONE = [];

export const selectDeadlineNotices = () => NONE;
