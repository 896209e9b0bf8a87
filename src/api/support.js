export const supportCalls = (http) => ({
  tickets: (params) => http.get('/tickets', { params }),
  ticket: (id) => http.get(`/tickets/${id}`),
  open: (ticket) => http.post('/tickets', ticket),
  write: (id, message) => http.post(`/tickets/${id}/messages`, message),
});
