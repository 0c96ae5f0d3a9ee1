import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import { listWarningGroups } from '../../db/warningQueries';
import useLocalQuery from '../../hooks/useLocalQuery';
import useSession from '../../hooks/useSession';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Chip from '../Chip';
import Divider from '../Divider';
import QueryContent from '../QueryContent';
import SectionCardList from '../reports/SectionCardList';
import Row from '../Row';
import WarningRow from './WarningRow';

const GROUPING_TITLES = { seller: 'By seller', customer: 'By customer' };

const toSection = ({ id, name, warnings }) => ({
  id,
  name,
  rows: warnings.map((warning) => ({ ...warning, key: `${warning.customerId}/${warning.id}` })),
});

/** The warnings of `filter`, as listWarningGroups takes it. Each opens its customer. */
export default function WarningList({ filter, header, empty }) {
  const navigation = useNavigation();
  const { isManager } = useSession();
  const [grouping, setGrouping] = useState(isManager ? 'seller' : 'customer');
  const query = useLocalQuery(listWarningGroups, { ...filter, grouping });

  const groupingChips = (
    <Row role="radiogroup" aria-label="Group warnings">
      {Object.entries(GROUPING_TITLES).map(([value, title]) => (
        <Chip
          key={value}
          title={title}
          isSelected={value === grouping}
          onPress={() => setGrouping(value)}
        />
      ))}
    </Row>
  );
  const renderHeading = ({ name, rows }) => (
    <Row style={styles.heading}>
      <AppText role="heading" variant="subheading" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {formatCount(rows.length, 'warning')}
      </AppText>
    </Row>
  );
  const renderRow = (warning) => (
    <>
      <Divider />
      <WarningRow
        warning={warning}
        ownerName={grouping === 'seller' ? warning.customerName : isManager && warning.sellerName}
        onPress={() =>
          navigation.navigate('Customer', { customerId: warning.customerId, tab: 'incidents' })
        }
      />
    </>
  );

  return (
    <QueryContent query={query}>
      {(groups) => (
        <SectionCardList
          header={
            <>
              {header}
              {groups.length > 0 && groupingChips}
            </>
          }
          sections={groups.map(toSection)}
          renderHeading={renderHeading}
          renderRow={renderRow}
          empty={empty}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: Spacing.sm + 2 },
  name: { flex: 1 },
});
