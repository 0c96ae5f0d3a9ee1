import { View } from 'react-native';

export default function FakePdfViewer({ uri, style }) {
  return (
    <View style={style}>
      <iframe
        title="PDF viewer"
        src={`${uri}#toolbar=0&view=FitH`}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
