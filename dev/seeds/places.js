export async function seedPlaces() {}
