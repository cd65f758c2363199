export function watchZoneTable() {}
