export function watchProfile() {}
