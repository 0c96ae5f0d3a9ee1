import { useState } from 'react';

import useCustomerSearch from '../../hooks/useCustomerSearch';
import useVisitActions from '../../hooks/useVisitActions';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Badge from '../Badge';
import DividedList from '../DividedList';
import Icon from '../Icon';
import ListRow from '../ListRow';
import QueryContent from '../QueryContent';
import Row from '../Row';
import SearchField from '../SearchField';
import Sheet from '../Sheet';

/** Adds any customer to `date`. `dueCustomerIds` are on that day already. */
export default function AddVisitSheet({ date, dueCustomerIds, onClose }) {
  const [text, setText] = useState('');
  const { query } = useCustomerSearch({ text });
  const { planVisits, formatDay } = useVisitActions();

  function renderCustomer(customer) {
    const isDue = dueCustomerIds.includes(customer.id);
    function addCustomer() {
      onClose();
      planVisits([customer], date);
    }
    return (
      <ListRow
        key={customer.id}
        title={customer.name}
        subtitle={joinDetails(customer.code, customer.town)}
        trailing={
          isDue ? (
            <Badge text="Due" icon="checkmark" tone="success" />
          ) : (
            <Icon name="add-circle" size={26} color="primary" />
          )
        }
        onPress={isDue ? undefined : addCustomer}
      />
    );
  }

  return (
    <Sheet title="Add a customer" subtitle={`An extra visit ${formatDay(date)}`} onClose={onClose}>
      <Row>
        <SearchField
          label="Search all customers"
          placeholder="Code, name or town"
          value={text}
          onChangeText={setText}
        />
      </Row>
      <QueryContent query={query}>
        {({ customers, matchCount }) => (
          <>
            <DividedList>{customers.map(renderCustomer)}</DividedList>
            {(matchCount === 0 || matchCount > customers.length) && (
              <AppText variant="detail" color="textSecondary" align="center">
                {matchCount === 0
                  ? 'No customer matches. Check the spelling.'
                  : `Search to find the other ${matchCount - customers.length}.`}
              </AppText>
            )}
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
