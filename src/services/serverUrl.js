const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function parse(address) {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}

/** The server's address with no closing slash. Throws for one that would send a token unencrypted. */
export function checkedServerUrl(address) {
  const url = parse(address);
  const isLoopback = url?.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname);
  if (url?.protocol !== 'https:' && !isLoopback) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must be an https:// address, or http:// on localhost');
  }
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}
