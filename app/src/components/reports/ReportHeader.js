import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import useSession from '../../hooks/useSession';
import AppText from '../AppText';
import BackHeader from '../BackHeader';
import Column from '../Column';
import Row from '../Row';
import TabHeader from '../TabHeader';
import SellerFilter from './SellerFilter';

/**
 * The header of a report that is a manager's tab or a pushed screen. `subtitle` states the dates,
 * `action` is a button, and `children` hold the period picker.
 */
export default function ReportHeader({
  title,
  subtitle,
  action,
  hasSellerFilter = true,
  children,
}) {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const showsSellerFilter = useSession().isManager && hasSellerFilter;

  return (
    <Column gap="xs">
      {isTab ? (
        <TabHeader title={title} />
      ) : (
        <BackHeader title={title} subtitle={!showsSellerFilter && subtitle}>
          {action}
        </BackHeader>
      )}
      {showsSellerFilter && (
        <Row>
          <SellerFilter style={styles.sellerFilter} />
          <AppText variant="caption" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </AppText>
          {isTab && action}
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  sellerFilter: { maxWidth: '50%' },
  subtitle: { flex: 1 },
});
