const NONE = [];

export const selectDueNotices = () => NONE;
