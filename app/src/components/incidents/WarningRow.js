import { StyleSheet, View } from 'react-native';

import { Spacing } from '../../constants/theme';
import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import { toCalendarDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Column from '../Column';
import Icon from '../Icon';
import IconTile from '../IconTile';
import Touchable from '../Touchable';

/** A warning from the office. `ownerName` is its customer or seller, where the list does not say. */
export default function WarningRow({ warning: { text, createdAt, isOpen }, ownerName, onPress }) {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const Container = onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...(onPress && { onPress: () => onPress() })}>
      <IconTile icon={isOpen ? 'warning' : 'checkmark'} tone={isOpen ? 'danger' : 'neutral'} />
      <Column flex style={styles.text}>
        <AppText variant="value" color={isOpen ? 'text' : 'textSecondary'}>
          {text}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            ownerName,
            createdAt && formatRelativeDate(toCalendarDate(new Date(createdAt)), today),
            !isOpen && 'Closed',
          )}
        </AppText>
      </Column>
      {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingVertical: Spacing.sm + 2,
  },
  text: { gap: 2 },
});
