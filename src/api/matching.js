export const matchingCalls = (http) => ({
  matched: (params) => http.get('/jobs/matched', { params }),
  dismiss: (jobId) => http.put(`/jobs/${jobId}/dismissal`, {}),
  undismiss: (jobId) => http.delete(`/jobs/${jobId}/dismissal`),
  usualRates: (params) => http.get('/rates', { params }),
  bids: (params) => http.get('/bids', { params }),
  placeBid: (bid) => http.post('/bids', bid),
  withdrawBid: (id) => http.delete(`/bids/${id}`),
});
