import { StyleSheet } from 'react-native';

import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import Row from '../Row';

/** A tappable card with a `title` over its `detail`, and an `amount` over its `note`. */
export default function AmountCard({ leading, title, detail, amount, amountColor, note, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {leading}
        <Column flex style={styles.lines}>
          <Row align="flex-start">
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
              {title}
            </AppText>
            <AppText variant="bodyStrong" color={amountColor}>
              {amount}
            </AppText>
          </Row>
          <Row wrap gap="xs" justify="space-between">
            {detail}
            {note}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  fill: { flex: 1 },
});
