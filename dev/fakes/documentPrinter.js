import { recordEvent } from './eventLog';

/** Shows the document over the preview, in place of the phone's share or print dialog. */
function showDocument(html) {
  const dialog = document.createElement('dialog');
  dialog.style.cssText = 'width: 100%; height: 100%; padding: 0; border: 0';
  dialog.innerHTML = `
    <form method="dialog"><button style="width: 100%; height: 48px">Close document</button></form>
    <iframe title="Document" style="width: 100%; height: calc(100% - 56px); border: 0"></iframe>`;
  dialog.querySelector('iframe').srcdoc = html;
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}

export const fakeDocumentPrinter = {
  async shareDocument({ html, title }) {
    recordEvent('shareDocument', { html, title });
    showDocument(html);
  },
  async printDocument({ html }) {
    recordEvent('printDocument', { html });
    showDocument(html);
  },
};
