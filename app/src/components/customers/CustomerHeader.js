import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import { describeFrequency, getVisitCycle } from '../../domain/visitSchedule';
import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import BackHeader from '../BackHeader';
import Column from '../Column';
import Divider from '../Divider';
import IconButton from '../IconButton';
import CustomerSummary from './CustomerSummary';

const MAX_LARGE_TITLE_LENGTH = 24;

function describeSchedule(customer, { formatWeekday }) {
  if (!getVisitCycle(customer)) return customer.plannedDates.length === 0 && 'No visit planned';
  return `${formatWeekday(customer.visitDay)}, ${describeFrequency(customer.frequencyWeeks).toLowerCase()}`;
}

/** `isCompact` leaves out CustomerSummary, so that a short screen keeps room for the tabs. */
export default function CustomerHeader({ customer, isCompact, onOpenMenu }) {
  const formatter = useFormatter();
  const details = joinDetails(customer.code, customer.town, describeSchedule(customer, formatter));
  const menuButton = onOpenMenu && (
    <IconButton
      icon="ellipsis-horizontal"
      label="Visit options"
      onPress={onOpenMenu}
      style={styles.menu}
    />
  );
  if (isCompact) {
    return (
      <BackHeader title={customer.name} subtitle={details}>
        {menuButton}
      </BackHeader>
    );
  }
  return (
    <>
      <BackHeader>{menuButton}</BackHeader>
      <Column style={styles.title}>
        <AppText
          role="heading"
          variant={customer.name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={3}
        >
          {customer.name}
        </AppText>
        <AppText variant="detail" color="textSecondary" numberOfLines={2}>
          {details}
        </AppText>
      </Column>
      <CustomerSummary customer={customer} />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  menu: { marginRight: -Spacing.sm },
  title: { gap: 2, marginTop: -Spacing.md, marginBottom: Spacing.xs },
});
