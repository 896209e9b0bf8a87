import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { documents } from '../../../src/services/documents.js';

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

test.each(['KP/2627/00000148', 'KP-2627-00000148.pdf'])(
  '%s is shared as a named A4 PDF',
  async (fileName) => {
    const pdf = await share(fileName);
    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Invoice</p>', width: 595, height: 842 });
    expect(shareAsync.mock.lastCall[1].mimeType).toBe('application/pdf');
    expect([pdf.name, await pdf.text()]).toEqual(['KP-2627-00000148.pdf', '<p>Invoice</p>']);
  },
);

test('only the last shared PDF stays on the phone', async () => {
  const [first, second] = [await share('one'), await share('two')];
  expect([first.exists, second.exists]).toEqual([false, true]);
});
