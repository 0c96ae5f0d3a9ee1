import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

// The default shows an unstyled download percentage, also for a local file.
const renderActivityIndicator = () => <ActivityIndicator />;

/** Shows the local PDF file at `uri`. */
export default function PdfViewer({ uri, onError, style }) {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      renderActivityIndicator={renderActivityIndicator}
      onError={onError}
      style={style}
    />
  );
}
