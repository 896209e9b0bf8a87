export const badgeCalls = (http) => ({
  all: () => http.get('/me/badges'),
  reviews: (params) => http.get('/me/reviews', { params }),
  noteCelebrated: (skillId) => http.post(`/me/badges/${skillId}/celebrated`, {}),
  shareCertificate: (skillId) => http.put(`/me/badges/${skillId}/certificate`, {}),
  unshareCertificate: (skillId) => http.delete(`/me/badges/${skillId}/certificate`),
});
