export const notificationCalls = (http) => ({
  list: (params) => http.get('/notifications', { params }),
  markRead: (which) => http.post('/notifications/read', which),
  markReceived: (ids) => http.post('/notifications/received', { ids }),
  sendTest: () => http.post('/notifications/test', {}),
});
