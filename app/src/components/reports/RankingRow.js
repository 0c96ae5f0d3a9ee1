import { StyleSheet, View } from 'react-native';

import { Spacing } from '../../constants/theme';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import Touchable from '../Touchable';

/** A report row: its name and `value`, an optional `detail` line, and a bar of `fraction`. */
export default function RankingRow({
  name,
  value,
  detail,
  trailing,
  fraction,
  isHeading,
  onPress,
  children,
}) {
  const variant = isHeading ? 'subheading' : 'label';
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...(onPress && { onPress: () => onPress() })}>
      <Row>
        <AppText
          role={isHeading ? 'heading' : undefined}
          variant={variant}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </AppText>
        <AppText isNumeric variant={variant}>
          {value}
        </AppText>
        {trailing}
      </Row>
      {Boolean(detail) && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
      {fraction !== undefined && (
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} height={4} />
        </View>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 2, paddingVertical: Spacing.sm + 1 },
  name: { flex: 1 },
  bar: { paddingTop: Spacing.xs },
});
