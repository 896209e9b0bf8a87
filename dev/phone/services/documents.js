import { phone } from '../phoneState.js';

export const documents = {
  /** Opens the document in a new tab, where the browser's Print saves it as an A4 PDF. */
  async sharePdf({ html, fileName }) {
    const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
    if (!tab) throw new Error('The browser blocked the new tab');
    tab.addEventListener('load', () => {
      // Print offers the title as the file's name.
      tab.document.title = fileName.replace(/\.pdf$/i, '');
      const paper = tab.document.createElement('style');
      paper.textContent = '@page { size: A4 }';
      tab.document.head.append(paper);
    });
    phone.set({ lastDocument: fileName });
  },
};
