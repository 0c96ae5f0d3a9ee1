import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };

/** Renders HTML to PDF on the phone, without a network. */
export const documentPrinter = {
  /** `title` names the shared file. */
  async shareDocument({ html, title }) {
    const { uri } = await Print.printToFileAsync({ html, ...A4_POINTS });
    const namedFile = new File(Paths.cache, `${title.replace(/[^\w-]+/g, '-')}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await Sharing.shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    });
  },

  async printDocument({ html }) {
    try {
      await Print.printAsync({ html, ...A4_POINTS });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
