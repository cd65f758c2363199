export const CATEGORY_ICONS = {
  car: 'car-hatchback',
  van: 'van-utility',
  motorcycle: 'motorbike',
  taxi: 'taxi',
  minibus: 'van-passenger',
  hgv: 'truck',
  bus: 'bus',
};
