export const nearbyRequests = {
  parking: (http, search) => http.post('/parking/search', search),
  fuel: (http, search) => http.post('/fuel/search', search),
  partners: (http, search) => http.post('/partners/search', search),
};

export const bookingReferralWrite = (vehicleId, partner) => ({
  kind: 'booking-referral',
  label: `MOT enquiry with ${partner.name}`,
  method: 'post',
  url: '/booking-referrals',
  data: { vehicleId, partnerId: partner.id },
});
