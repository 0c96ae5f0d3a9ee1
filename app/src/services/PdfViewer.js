import Pdf from 'react-native-pdf';

/** Shows the local PDF file at `uri`. */
export default function PdfViewer({ uri, onError, style }) {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={style} />;
}
