import { ScrollView, StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Chip from '../Chip';
import SellerFilter from '../reports/SellerFilter';
import Row from '../Row';

function formatResultCount({ matchCount, totalCount }) {
  const total = formatCount(totalCount, 'customer');
  return matchCount === totalCount ? total : `${matchCount} of ${total}`;
}

/** The seller filter, a removable chip for each of `options`, and the count of `result`. */
export default function ActiveFilters({ options, result, onRemove }) {
  return (
    <Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chips}
        contentContainerStyle={styles.content}
      >
        <SellerFilter />
        {options.map((option) => (
          <Chip
            key={`${option.name}:${option.value}`}
            title={option.title}
            label={`Remove filter ${option.title}`}
            trailingIcon="close"
            tone="primary"
            onPress={() => onRemove(option)}
          />
        ))}
      </ScrollView>
      <AppText
        aria-live="polite"
        variant="detail"
        color="textSecondary"
        align="right"
        style={styles.count}
      >
        {result ? formatResultCount(result) : ' '}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1 },
  content: { gap: Spacing.sm },
  count: { maxWidth: '52%' },
});
