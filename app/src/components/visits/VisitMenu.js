import { useState } from 'react';

import { isCustomerDue } from '../../domain/visitSchedule';
import useDialogs from '../../hooks/useDialogs';
import useVisitActions from '../../hooks/useVisitActions';
import DatePickerSheet from '../DatePickerSheet';
import NoSaleSheet from './NoSaleSheet';
import VisitMenuSheet from './VisitMenuSheet';

/** The visit menu of `customer`, closed while that is null. Stays mounted for its later sheets. */
export default function VisitMenu({ customer, date, onClose }) {
  const { planVisits, formatDay } = useVisitActions();
  const { showToast } = useDialogs();
  const [noSaleProps, setNoSaleProps] = useState(null);
  const [customerToPlan, setCustomerToPlan] = useState(null);

  function planVisit(visitDate) {
    if (!isCustomerDue(customerToPlan, visitDate)) return planVisits([customerToPlan], visitDate);
    showToast({ message: `${customerToPlan.name} is already due ${formatDay(visitDate)}` });
  }

  return (
    <>
      {customer && (
        <VisitMenuSheet
          customer={customer}
          date={date}
          onNoSale={(visit) => setNoSaleProps({ customer, date, visit })}
          onPickDate={() => setCustomerToPlan(customer)}
          onClose={onClose}
        />
      )}
      {noSaleProps && <NoSaleSheet {...noSaleProps} onClose={() => setNoSaleProps(null)} />}
      {customerToPlan && (
        <DatePickerSheet
          title="Day of the visit"
          value={date}
          onChange={planVisit}
          onClose={() => setCustomerToPlan(null)}
        />
      )}
    </>
  );
}
