export async function seedGarage() {}
