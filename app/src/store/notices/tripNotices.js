const NONE = [];

export const selectTripNotices = () => NONE;
