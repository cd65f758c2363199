export const placeRequests = {
  search: (http, query) => http.post('/places/search', query),
  nearest: (http, position) => http.post('/places/nearest', position),
};
