/** Requests for the outbox to send. */
export const accountWrites = {
  change: data => ({ method: 'patch', url: '/me', data }),
  feedback: data => ({ method: 'post', url: '/feedback', data }),
};

export const accountRequests = {
  read: http => http.get('/me'),
  setPushToken: (http, pushToken) =>
    http.asDriver(accountWrites.change({ pushToken })),
  setPassword: (http, form) => http.post('/me/password', form),
  sendConfirmation: (http, form) => http.post('/me/email', form),
  confirmEmail: (http, evidence) => http.post('/me/email/confirm', evidence),
  erase: (http, form) => http.post('/me/delete', form),
  referrals: http => http.get('/referrals'),
};
