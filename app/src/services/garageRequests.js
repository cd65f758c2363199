const pathOf = id => `/vehicles/${id}`;

export const garageRequests = {
  list: async http => (await http.get('/vehicles')).vehicles,
  lookUp: (http, reg) => http.get('/vehicles/lookup', { reg }),
  refresh: (http, id) => http.post(`${pathOf(id)}/refresh`),
};

/** Requests for the outbox to send. */
export const garageWrites = {
  add: data => ({ method: 'post', url: '/vehicles', data }),
  change: (id, data) => ({ method: 'patch', url: pathOf(id), data }),
  discard: id => ({ method: 'delete', url: pathOf(id) }),
};
