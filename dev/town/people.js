export const TOWN_CENTRE = { lat: 12.9352, lng: 77.6245 };

export const SUNITA = {
  phone: '9000000001',
  name: 'Sunita Devi',
  about: 'verified, one job short of a badge',
};
export const RAVI = { phone: '9000000002', name: 'Ravi Kumar', about: 'KYC pending' };
export const MEENA = { phone: '9000000003', name: 'Meena Bai', about: 'KYC rejected' };
export const TEST_LOGINS = [SUNITA, RAVI, MEENA];

/** She wins the bids that the desk asks to lose, and wrote the customers' older reviews. */
export const RIVAL = { phone: '9000000099', name: 'Lakshmi N.' };

const customerId = (index) => `c0570000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`;

/** `stars` is what workers have given them, oldest first. The first four are the best rated. */
export const CUSTOMERS = [
  { name: 'Anita R.', stars: [5, 5, 4, 5, 5, 5] },
  { name: 'Deepa N.', stars: [5, 4, 5, 5, 5] },
  { name: 'Vikram J.', stars: [4, 5, 5, 5] },
  { name: 'Mary T.', stars: [5, 5, 4, 4, 5, 5] },
  { name: 'Farhan S.', stars: [4, 5, 4, 5, 4] },
  { name: 'Suresh G.', stars: [3, 4, 4, 5] },
  { name: 'Harpreet K.', stars: [4, 4, 5] },
  { name: 'Nikhil B.', stars: [3, 4, 3] },
  { name: 'Shalini P.', stars: [] },
].map((customer, index) => ({ ...customer, id: customerId(index), phone: `+9198450000${10 + index}` }));
