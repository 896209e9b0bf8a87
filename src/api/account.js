function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

export const accountCalls = (http) => ({
  requestCode: (body) => http.post('/auth/otp', body),
  verifyCode: (body) => http.post('/auth/verify', body),
  passkeyChallenge: () => http.post('/auth/passkey/options', {}),
  verifyPasskey: (credential) => http.post('/auth/passkey/verify', credential),
  revoke: (token) => http.post('/auth/sign-out', {}, { endedToken: token }),

  me: () => http.get('/me'),
  saveProfile: (profile) => http.put('/me/profile', profile),
  savePhoto: (photo, onProgress) => http.put('/me/photo', formOf({ photo }), { onProgress }),
  setLocation: (area) => http.put('/me/location', area),
  setOnline: (online) => http.put('/me/online', { online }),
  setPreferences: (preferences) => http.put('/me/preferences', preferences),
  submitKyc: (fields, onProgress) => http.post('/kyc', formOf(fields), { onProgress }),
  setPayoutAccount: (account) => http.put('/me/payout-account', account),

  passkeys: () => http.get('/me/passkeys'),
  newPasskeyOptions: () => http.post('/me/passkeys/options', {}),
  addPasskey: (credential) => http.post('/me/passkeys', credential),
  removePasskey: (id) => http.delete(`/me/passkeys/${id}`),

  allData: () => http.get('/account/data'),

  requestDeletion: (confirmation) => http.post('/account/delete', { confirmation }),
  restore: () => http.post('/account/restore', {}),
});
