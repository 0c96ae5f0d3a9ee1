import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import useReportFilters from '../../hooks/useReportFilters';
import AppText from '../AppText';
import Button from '../Button';
import Column from '../Column';
import IconButton from '../IconButton';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../Sheet';
import Toggle from '../Toggle';

const DISCOUNT_FORMATS = [
  { value: 'amount', title: 'Amount' },
  { value: 'pct', title: 'Percentage' },
  { value: 'units', title: 'Units' },
];

/** Opens the amount options that all reports share, after the report's own `children`. */
export default function ReportOptionsButton({ hasSalesFigures = true, children }) {
  const options = useReportFilters((state) => state.amountOptions);
  const updateOptions = useReportFilters((state) => state.updateAmountOptions);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <IconButton
        icon="options-outline"
        label="Report options"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet
          title="Report options"
          footer={<Button title="Done" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          {children}
          <Toggle
            title="Include tax"
            subtitle="Applies to every report"
            value={options.includesTax}
            onChange={(includesTax) => updateOptions({ includesTax })}
          />
          {hasSalesFigures && (
            <>
              <Toggle
                title="Average price"
                subtitle="Amount per unit sold"
                value={options.showsAveragePrice}
                onChange={(showsAveragePrice) => updateOptions({ showsAveragePrice })}
              />
              <Column gap="sm">
                <AppText variant="bodyStrong">Show discounts as</AppText>
                <SegmentedControl
                  label="Show discounts as"
                  options={DISCOUNT_FORMATS}
                  value={options.discountFormat}
                  onChange={(discountFormat) => updateOptions({ discountFormat })}
                />
              </Column>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -Spacing.sm },
});
