import { StyleSheet } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';

export default function LineNote({ note, numberOfLines }) {
  if (note.trim() === '') return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="chatbubble-outline" size={13} color="textSecondary" style={styles.icon} />
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {note}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 1 },
  text: { flex: 1 },
});
