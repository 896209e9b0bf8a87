import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { erase, fileIn } from './files.js';

// In points. The library's own default is US Letter.
const A4 = { width: 595, height: 842 };

// An invoice number holds slashes.
const pdfName = (fileName) => `${fileName.replace(/\.pdf$/i, '').replace(/[\s/\\:*?"<>|#%]+/g, '-')}.pdf`;

export const documents = {
  async sharePdf({ html, fileName }) {
    const printed = await printToFileAsync({ html: String(html), ...A4 });
    // The receiving app may read the file late, so it stays until the next share.
    const folder = new Directory(Paths.cache, 'shared');
    erase(folder);
    const pdf = fileIn(folder, pdfName(fileName));
    await new File(printed.uri).move(pdf);
    await shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
