export async function seedParking() {}
