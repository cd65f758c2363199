export function watchPosition() {}
