export const LIMITS = {
  bodyBytes: 64 * 1024,
  socketMessageBytes: 16 * 1024,
  imageBytes: 10 * 1024 * 1024,
  imagePixels: 60_000_000,
};

/** For each minute, counted by each process. Many phones share one carrier address. */
export const RATE_LIMITS = { address: 20_000, worker: 600, pings: 3000, chat: 60 };
