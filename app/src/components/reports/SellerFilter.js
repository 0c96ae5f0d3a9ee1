import { useState } from 'react';

import useManagedSellers from '../../hooks/useManagedSellers';
import useReportFilters from '../../hooks/useReportFilters';
import useSellerFilter from '../../hooks/useSellerFilter';
import useSession from '../../hooks/useSession';
import Chip from '../Chip';
import OptionSheet from '../OptionSheet';

const ALL_SELLERS = { value: null, title: 'All sellers' };

/** The manager's seller chip and its sheet. Renders nothing for a seller. */
export default function SellerFilter({ style }) {
  const { isManager } = useSession();
  const { sellers, getSellerName } = useManagedSellers();
  const sellerCode = useSellerFilter();
  const setSellerCode = useReportFilters((state) => state.setSellerCode);
  const [isOpen, setIsOpen] = useState(false);
  if (!isManager) return null;

  const title = sellerCode ? getSellerName(sellerCode) : ALL_SELLERS.title;
  const options = sellers.map(({ code, name }) => ({ value: code, title: name, subtitle: code }));
  return (
    <>
      <Chip
        title={title}
        label={`Seller: ${title}`}
        icon={sellerCode ? 'person' : 'people-outline'}
        trailingIcon="chevron-down"
        tone="primary"
        onPress={() => setIsOpen(true)}
        style={[{ flexShrink: 1 }, style]}
      />
      {isOpen && (
        <OptionSheet
          title="Seller"
          subtitle="Applies to every report and to the customer list"
          options={[ALL_SELLERS, ...options]}
          value={sellerCode}
          onChange={setSellerCode}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
