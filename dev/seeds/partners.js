export async function seedPartners() {}
