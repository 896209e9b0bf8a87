import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';
import { startCrashReports } from '../../../src/services/crashReports/crashReports.js';
import { scrub } from '../../../src/services/crashReports/scrub.js';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const TOKEN = 'q3Zk-8vJx_T1mPbW0aLr5uYc7NdE2hGfS9oKiB4tXwA';
const client = { notify: jest.fn() };
const startBugsnag = jest.spyOn(Bugsnag, 'start').mockReturnValue(client);

function startWith(extra) {
  Constants.expoConfig.extra = extra;
  return { crashReports: startCrashReports(), options: startBugsnag.mock.lastCall?.[0] };
}
const startWithKey = () => startWith({ bugsnag: { apiKey: 'key' } });

test('with no key, Bugsnag is never started or called', () => {
  startWith({}).crashReports.report(new Error('Broken'));
  expect(startBugsnag).not.toHaveBeenCalled();
  expect(client.notify).not.toHaveBeenCalled();
});

test('with a key, errors are reported and the console is left out', () => {
  const { crashReports, options } = startWithKey();
  const error = new Error('Broken');
  crashReports.report(error);
  expect(client.notify).toHaveBeenCalledWith(error);
  expect(options.apiKey).toBe('key');
  expect(options.enabledBreadcrumbTypes).not.toContain('log');
});

test("a report's message, context and metadata are scrubbed", () => {
  const event = new Bugsnag.Event('Error', 'No worker +919000000001');
  event.context = '/jobs?lat=12.9352';
  event.addMetadata('call', {
    headers: { Authorization: TOKEN },
    job: { address: 'Shanti Niwas', hours: 2 },
  });
  startWithKey().options.onError(event);
  expect(JSON.stringify(event)).not.toMatch(/9000000001|12\.9352|Shanti|q3Zk/);
  expect(event.getMetadata('call').job.hours).toBe(2);
});

test("a request's breadcrumb keeps its path and status", () => {
  const breadcrumb = new Bugsnag.Breadcrumb('Request failed', {
    status: 409,
    url: 'https://api.example/route?lat=12.9&lng=77.6',
  });
  startWithKey().options.onBreadcrumb(breadcrumb);
  expect(breadcrumb.metadata).toEqual({ status: 409, url: 'https://api.example/route' });
});

test.each([
  ['Could not open tel:+91 90000 00001', 'Could not open tel:[hidden]'],
  ['Bad number: ९००००००००१', 'Bad number:[hidden]'],
  ['No route from 12.9352,77.6245', 'No route from [hidden],[hidden]'],
  ['Cannot share: Flat 302, Lake View, 7th Cross', 'Cannot share:[hidden]'],
  ['Bad text "14, M.G. Road, Pune" in row', 'Bad text "[hidden]" in row'],
  [`Refused Bearer ${TOKEN}`, 'Refused [hidden]'],
  [`Stale ${TOKEN}`, 'Stale [hidden]'],
  ['Paying sunita.k@okbank with code 482913', 'Paying [hidden] with code [hidden]'],
])('%s is scrubbed', (text, expected) => expect(scrub(text)).toBe(expected));

test.each(["Cannot read property 'rate' of undefined", 'Request failed with status code 500'])(
  '%s is left as it is',
  (text) => expect(scrub(text)).toBe(text),
);

test('bare coordinates and objects that hold themselves are handled', () => {
  const loop = { point: [12.9352, 77.6245] };
  loop.self = loop;
  expect(JSON.stringify(scrub(loop))).not.toMatch(/\d/);
});
