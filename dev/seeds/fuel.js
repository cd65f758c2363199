export async function seedFuel() {}
