export function watchFeedback() {}
