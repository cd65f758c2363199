export function watchDrive() {}
