import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import BackHeader from '../components/BackHeader';
import CustomerDebtsTab from '../components/collections/CustomerDebtsTab';
import CustomerActions from '../components/customers/CustomerActions';
import CustomerAlertsTab from '../components/customers/CustomerAlertsTab';
import CustomerDataTab from '../components/customers/CustomerDataTab';
import CustomerHeader from '../components/customers/CustomerHeader';
import CustomerTabStrip from '../components/customers/CustomerTabStrip';
import EmptyState from '../components/EmptyState';
import CustomerIncidentsTab from '../components/incidents/CustomerIncidentsTab';
import QueryContent from '../components/QueryContent';
import CustomerRemarksTab from '../components/remarks/CustomerRemarksTab';
import RemarkSheet from '../components/remarks/RemarkSheet';
import CustomerHistoryTab from '../components/reports/CustomerHistoryTab';
import Screen from '../components/Screen';
import VisitMenu from '../components/visits/VisitMenu';
import { getCustomerOverview } from '../db/customerQueries';
import { listCustomerAlerts } from '../domain/customerAlerts';
import useLocalQuery from '../hooks/useLocalQuery';
import useLocalTime from '../hooks/useLocalTime';
import useSession from '../hooks/useSession';

const MIN_HEIGHT_FOR_FULL_HEADER = 700;

export default function CustomerScreen({ navigation, route }) {
  const { customerId, tab = 'data' } = route.params;
  const { isManager } = useSession();
  const localTime = useLocalTime();
  const { height, fontScale } = useWindowDimensions();
  const query = useLocalQuery(getCustomerOverview, { customerId, today: localTime.today });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [remarkProps, setRemarkProps] = useState(null);
  const customer = query.data;
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_FULL_HEADER;
  const alerts = customer
    ? listCustomerAlerts(customer, { ...localTime, includesNotDue: true })
    : [];
  const selectTab = (name) => navigation.setParams({ tab: name });
  const openRemarkEditor = (remarkId) => setRemarkProps({ customer, remarkId });

  const tabs = [
    {
      name: 'data',
      title: 'Data',
      content: <CustomerDataTab customer={customer} isCompact={isCompact} />,
    },
    {
      name: 'alerts',
      title: 'Alerts',
      count: alerts.length,
      content: <CustomerAlertsTab customer={customer} alerts={alerts} onSelectTab={selectTab} />,
    },
    { name: 'debts', title: 'Debts', content: <CustomerDebtsTab customer={customer} /> },
    { name: 'history', title: 'History', content: <CustomerHistoryTab customer={customer} /> },
    {
      name: 'remarks',
      title: 'Remarks',
      content: <CustomerRemarksTab customer={customer} onOpenEditor={openRemarkEditor} />,
    },
    {
      name: 'incidents',
      title: 'Incidents',
      content: <CustomerIncidentsTab customer={customer} />,
    },
  ];
  const header = customer ? (
    <>
      <CustomerHeader
        customer={customer}
        isCompact={isCompact}
        onOpenMenu={!isManager && (() => setIsMenuOpen(true))}
      />
      <CustomerTabStrip tabs={tabs} selectedName={tab} onSelect={selectTab} />
    </>
  ) : (
    <BackHeader title={!query.isLoading && 'Customer'} />
  );
  const missingCustomer = (
    <EmptyState
      icon="person-remove-outline"
      tone="neutral"
      title="This customer is no longer on your list"
      message="Your office moved or closed the account. Work that you saved is kept."
      actionLabel="Go back"
      onAction={navigation.goBack}
    />
  );

  function addRemark() {
    selectTab('remarks');
    openRemarkEditor();
  }

  return (
    <Screen
      header={header}
      footer={
        customer &&
        !isManager && <CustomerActions customerId={customerId} onAddRemark={addRemark} />
      }
    >
      <QueryContent query={query}>
        {() => (customer ? tabs.find(({ name }) => name === tab).content : missingCustomer)}
      </QueryContent>
      <VisitMenu
        customer={isMenuOpen ? customer : null}
        date={localTime.today}
        onClose={() => setIsMenuOpen(false)}
      />
      {remarkProps && <RemarkSheet {...remarkProps} onClose={() => setRemarkProps(null)} />}
    </Screen>
  );
}
