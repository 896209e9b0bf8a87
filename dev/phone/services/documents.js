export const documents = {
  /** Opens the document in a new tab, where the browser's Print saves it as an A4 PDF. */
  async sharePdf({ html, fileName }) {
    const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
    if (!tab) throw new Error('The browser blocked the new tab');
    tab.addEventListener('load', () => {
      // Print offers the title as the file's name.
      tab.document.title = fileName;
    });
  },

  async shareJson({ json, fileName }) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: `${fileName}.json` }).click();
  },
};
