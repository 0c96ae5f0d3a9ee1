import { useState } from 'react';

import useVisitActions from '../../hooks/useVisitActions';
import DatePickerSheet from '../DatePickerSheet';
import NoSaleSheet from './NoSaleSheet';
import VisitMenuSheet from './VisitMenuSheet';

/** The visit menu of `customer`, closed while that is null. Stays mounted for its later sheets. */
export default function VisitMenu({ customer, date, onClose }) {
  const { planVisits } = useVisitActions();
  const [noSaleProps, setNoSaleProps] = useState(null);
  const [customerToPlan, setCustomerToPlan] = useState(null);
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
          onChange={(visitDate) => planVisits([customerToPlan], visitDate)}
          onClose={() => setCustomerToPlan(null)}
        />
      )}
    </>
  );
}
