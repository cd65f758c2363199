// A trip's times are epoch milliseconds in code, and ISO text over HTTP.

const convertingTimes = convert => trip => ({
  ...trip,
  ...(trip.departAt != null && { departAt: convert(trip.departAt) }),
  ...(trip.zoneHits && {
    zoneHits: trip.zoneHits.map(hit => ({
      ...hit,
      enterAt: convert(hit.enterAt),
      exitAt: convert(hit.exitAt),
    })),
  }),
});

export const tripToWire = convertingTimes(time => new Date(time).toISOString());

export const tripFromWire = convertingTimes(Date.parse);

const convertingRoutes = convert => plan => ({
  ...plan,
  direct: convert(plan.direct),
  avoiding: plan.avoiding && convert(plan.avoiding),
});

export const planToWire = convertingRoutes(tripToWire);

export const planFromWire = convertingRoutes(tripFromWire);
