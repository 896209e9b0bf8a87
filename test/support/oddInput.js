const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

export const ODD_TIMES = [
  '0000-01-01T00:00:00Z',
  '2000-01-01T00:00:00+23:59',
  '2027-02-30T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
];

export const ODD_NUMBERS = [0, -1, 0.1, 90, -90, 180, 5e-324, 1e-170, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308];

export const ODD_VALUES = [
  ...[undefined, null, true, [], {}, [null], nested(500), { toString: 1, length: 1e9 }],
  ...['', ' ', 'a\0b', 'a\ud800', '\udc00a', '\\u0000', `'"{,}%_\\`, 'x'.repeat(5000)],
  ...['__proto__', 'constructor', '1e999', 'NaN', '00000000-0000-0000-0000-000000000000'],
  ...ODD_NUMBERS,
  ...ODD_TIMES,
];

/** As they stand in a URL. */
export const ODD_SEGMENTS = [
  '1',
  'null',
  '__proto__',
  '%00',
  '%',
  '%ff',
  '%ed%a0%80',
  '%27',
  'x'.repeat(500),
];

/** The path to every field and item of `input`, at any depth. */
export function pathsIn(input) {
  if (typeof input !== 'object' || input === null || Buffer.isBuffer(input)) return [];
  return Object.keys(input).flatMap((key) => [[key], ...pathsIn(input[key]).map((path) => [key, ...path])]);
}

export function withValueAt(input, [key, ...deeper], value) {
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] = deeper.length > 0 ? withValueAt(input[key], deeper, value) : value;
  return copy;
}

const json = (payload) => ({ type: 'application/json', payload });
const multipart = (payload, boundary = '; boundary=b') => ({
  type: `multipart/form-data${boundary}`,
  payload,
});
const part = (disposition, content = 'x', type = 'text/plain') =>
  `--b\r\nContent-Disposition: form-data; ${disposition}\r\nContent-Type: ${type}\r\n\r\n${content}\r\n`;
const PHOTO = part('name="photo"; filename="a.jpg"', 'x'.repeat(200), 'image/jpeg');
const END = '--b--\r\n';

export const ODD_BODIES = [
  {},
  ...['', '{', 'null', '7', '"a"', '[]', '{"a":1e999}', '{"a":"\0"}', Buffer.from([0x22, 0xff, 0x22])].map(
    json,
  ),
  ...['{"__proto__":{"online":true}}', '{"constructor":{"prototype":{"online":true}}}'].map(json),
  json('['.repeat(30_000) + ']'.repeat(30_000)),
  json(`${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`),
  ...['text/plain', 'application/xml', 'application/json; charset=utf-16', ';', '__proto__'].map((type) => ({
    type,
    payload: '{}',
  })),
  multipart(PHOTO + END, ''),
  ...[
    '',
    'no parts at all',
    END,
    PHOTO,
    PHOTO.slice(0, 30),
    PHOTO.slice(0, -20),
    PHOTO.repeat(3) + END,
    part('name="a"').repeat(50) + END,
    part('name="a"').slice(0, -2),
    part('name="__proto__"') + END,
    part('name="constructor"; filename="a"') + END,
    part('filename="a"') + END,
    part('name="cover"', '{', 'application/json') + END,
    part('name="a"', 'x', 'text/plain; charset=nonsense') + END,
    `--b\r\n\r\nx\r\n${END}`,
  ].map((payload) => multipart(payload)),
];
