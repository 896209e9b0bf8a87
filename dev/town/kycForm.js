import sharp from 'sharp';

export const plainPhoto = (background, { width = 860, height = 540 } = {}) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** The fields of a `POST /kyc` that passes every check. */
export const sampleKyc = async () => ({
  idType: 'aadhaar',
  idLast4: '4821',
  cover: [{ x: 0.25, y: 0.72, width: 0.5, height: 0.14 }],
  payoutMethod: 'upi',
  upiId: 'worker@okbank',
  front: await plainPhoto('wheat'),
  selfie: await plainPhoto('tan'),
});
