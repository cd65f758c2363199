// Fills are thin because zones nest, and the streets must show through them all.
const paint = (rgb, opacity, stroke, strokeWidth) => ({
  fill: `rgba(${rgb}, ${opacity})`,
  // For a zone far wider than the screen, which would tint the whole map.
  faintFill: `rgba(${rgb}, ${opacity / 4})`,
  stroke,
  strokeWidth,
});

export const ZONE_PAINTS = {
  day: {
    ban: paint('196, 10, 0', 0.2, '#C40A00', 3),
    charge: paint('255, 184, 28', 0.22, '#C98600', 3),
    free: paint('30, 69, 181', 0.06, '#1E45B5', 2),
  },
  night: {
    ban: paint('255, 70, 60', 0.22, '#FF6B61', 3),
    charge: paint('255, 160, 0', 0.22, '#F2AE14', 3),
    free: paint('130, 160, 255', 0.08, '#8FA8FF', 2),
  },
};
