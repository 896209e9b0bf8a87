import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { documents } from '../../../src/services/documents.js';
import { eraseFiles } from '../../../src/services/files.js';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

printToFileAsync.mockImplementation(async ({ html }) => {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(html);
  return { uri: file.uri };
});

async function share(fileName) {
  await documents.sharePdf({ html: '<p>Invoice</p>', fileName });
  return new File(shareAsync.mock.lastCall[0]);
}

test('a document is shared as a named A4 PDF', async () => {
  const pdf = await share('KP/2627/00000148');
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Invoice</p>', width: 595, height: 842 });
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('application/pdf');
  expect([pdf.name, await pdf.text()]).toEqual(['KP-2627-00000148.pdf', '<p>Invoice</p>']);
});

test('data is shared as a JSON file, which a sign-out erases', async () => {
  await documents.shareJson({ json: '{"name":"सुनीता"}', fileName: 'my data' });
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  expect([file.name, mimeType, await file.text()]).toEqual([
    'my-data.json',
    'application/json',
    '{"name":"सुनीता"}',
  ]);
  eraseFiles();
  expect(file.exists).toBe(false);
});

test('only the last shared PDF stays on the phone', async () => {
  const [first, second] = [await share('one'), await share('two')];
  expect([first.exists, second.exists]).toEqual([false, true]);
});
