/** Gives a function that counts one use by `key`, and says whether it is within this minute's `most`. */
export function minuteAllowance(most) {
  const used = new Map();
  let renewsAt = 0;
  return function spend(key) {
    if (Date.now() >= renewsAt) {
      used.clear();
      renewsAt = Date.now() + 60_000;
    }
    used.set(key, (used.get(key) ?? 0) + 1);
    return used.get(key) <= most;
  };
}
