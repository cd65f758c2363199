export function watchGarage() {}
