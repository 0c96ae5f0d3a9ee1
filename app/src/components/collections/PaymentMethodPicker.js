import { StyleSheet } from 'react-native';

import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { Radius, Spacing } from '../../constants/theme';
import useColors from '../../hooks/useColors';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';
import Touchable from '../Touchable';

export default function PaymentMethodPicker({ label, value, onChange }) {
  const colors = useColors();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch">
      {Object.entries(PAYMENT_METHODS).map(([method, { name, icon }]) => {
        const isSelected = method === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        const appearance = isSelected
          ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
          : { borderColor: colors.border };
        return (
          <Touchable
            key={method}
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={() => onChange(method)}
            style={[styles.tile, appearance]}
          >
            <Icon name={icon} color={color} />
            <AppText
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.control,
    borderWidth: 1,
  },
});
