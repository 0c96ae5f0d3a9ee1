import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import HighlightedText from '../HighlightedText';
import IconButton from '../IconButton';
import Row from '../Row';
import Touchable from '../Touchable';

/** A list row that opens the customer. `badges` is an element, or false when there are none. */
export default function CustomerCard({
  customer,
  leading,
  details,
  searchText,
  amount,
  amountColor,
  amountLabel,
  badges,
  onOpenMenu,
}) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
        style={styles.content}
      >
        {leading}
        <Column flex>
          <Row wrap align="flex-start" style={[styles.titleRow, onOpenMenu && styles.besideMenu]}>
            <HighlightedText
              text={customer.name}
              query={searchText}
              variant="bodyStrong"
              numberOfLines={3}
              style={styles.name}
            />
            {Boolean(amount) && (
              <AppText
                aria-label={`${amount} ${amountLabel}`}
                variant="subheading"
                color={amountColor}
                isNumeric
              >
                {amount}
              </AppText>
            )}
          </Row>
          <HighlightedText
            text={details}
            query={searchText}
            variant="detail"
            color="textSecondary"
          />
          {badges && (
            <Row wrap style={styles.badges}>
              {badges}
            </Row>
          )}
        </Column>
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-vertical"
          label={`Visit options for ${customer.name}`}
          size={18}
          color="textMuted"
          onPress={onOpenMenu}
          style={styles.menu}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: Spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 13,
  },
  titleRow: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  besideMenu: { paddingRight: 20 },
  badges: { gap: 6, marginTop: Spacing.sm },
  menu: { position: 'absolute', top: 2, right: 0, paddingLeft: 6 },
});
