export async function seedZones() {}
