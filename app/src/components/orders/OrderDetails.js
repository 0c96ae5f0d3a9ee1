import { useState } from 'react';
import useCompany from '../../hooks/useCompany';
import useFormatter from '../../hooks/useFormatter';
import useGuardedAction from '../../hooks/useGuardedAction';
import useOrderActions from '../../hooks/useOrderActions';
import useServices from '../../hooks/useServices';
import useSession from '../../hooks/useSession';
import { formatCount, joinDetails } from '../../utils/text';
import BackHeader from '../BackHeader';
import Banner from '../Banner';
import Button from '../Button';
import Chip from '../Chip';
import List from '../List';
import Screen from '../Screen';
import CorrectionSheet from './CorrectionSheet';
import OrderFooter from './OrderFooter';
import { getOrderNumber } from './orderLabels';
import OrderStatusCard from './OrderStatusCard';
import OrderSummaryCards from './OrderSummaryCards';
import { renderOrderDocument } from './renderOrderDocument';
import SavedLineCard from './SavedLineCard';
import SavedLineMenu from './SavedLineMenu';

/** Shows a result of `getOrderDetails`. */
export default function OrderDetails({ order, customer, productsById, hasUnsavedEdits }) {
  const { isManager } = useSession();
  const { documentPrinter } = useServices();
  const company = useCompany();
  const formatter = useFormatter();
  const actions = useOrderActions(order);
  const [menuLine, setMenuLine] = useState(null);
  const [isCorrectionOpen, setIsCorrectionOpen] = useState(false);
  const [shareOrder] = useGuardedAction(
    () =>
      documentPrinter.shareDocument(
        renderOrderDocument({ order, customer, companyName: company.name, formatter }),
      ),
    { errorMessage: 'The PDF could not be made. Try again.' },
  );
  const hasActions = !isManager && (customer !== null || order.isEditable);
  const isSubmitted = order.isEffective && !order.isEditable;

  const header = (
    <BackHeader
      title={order.customerName}
      subtitle={joinDetails(
        `Order ${getOrderNumber(order)}`,
        formatCount(order.lines.length, 'line'),
      )}
    >
      <Chip
        title="PDF"
        label="Share as PDF"
        icon="share-outline"
        tone="primary"
        onPress={shareOrder}
      />
    </BackHeader>
  );
  const footer = hasActions && (
    <OrderFooter
      order={order}
      actions={actions}
      canRequestCorrection={isSubmitted}
      onRequestCorrection={() => setIsCorrectionOpen(true)}
    />
  );
  const listHeader = (
    <>
      {hasUnsavedEdits && (
        <Banner
          message="You started changes that are not part of this order."
          actionLabel="Review"
          onAction={actions.editOrder}
        />
      )}
      <OrderStatusCard order={order} />
      {/* Not in the footer, where the second tap of a double "Send again" would reach it. */}
      {hasActions && order.isEditable && customer && (
        <Button
          title="Repeat order"
          icon="repeat"
          variant="text"
          size="small"
          onPress={actions.repeatOrder}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <List
        data={order.lines}
        header={listHeader}
        footer={<OrderSummaryCards order={order} />}
        renderItem={({ item }) => (
          <SavedLineCard
            line={item}
            photoUrl={productsById.get(item.productId)?.photoUrl}
            onPress={() => setMenuLine(item)}
          />
        )}
      />
      {menuLine && (
        <SavedLineMenu
          order={order}
          line={menuLine}
          canReportIncident={hasActions && isSubmitted}
          onClose={() => setMenuLine(null)}
        />
      )}
      {isCorrectionOpen && (
        <CorrectionSheet order={order} onClose={() => setIsCorrectionOpen(false)} />
      )}
    </Screen>
  );
}
