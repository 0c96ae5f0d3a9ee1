import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Spacing } from '../../constants/theme';
import { calculateCreditRisk } from '../../domain/creditRisk';
import { calculateOrderTotals, findDeliveryDateError } from '../../domain/orderValidation';
import useFocusedRow from '../../hooks/useFocusedRow';
import useFormatter from '../../hooks/useFormatter';
import useLeaveOrderEditor from '../../hooks/useLeaveOrderEditor';
import useOrderDraft from '../../hooks/useOrderDraft';
import useOrderProposal from '../../hooks/useOrderProposal';
import useRepeatedOrder from '../../hooks/useRepeatedOrder';
import useSaveOrder from '../../hooks/useSaveOrder';
import useSetting from '../../hooks/useSetting';
import useToday from '../../hooks/useToday';
import { hasDraftContent } from '../../stores/orderDraftStore';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import BackHeader from '../BackHeader';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Row from '../Row';
import Screen from '../Screen';
import CorrectionSheet from './CorrectionSheet';
import DeliveryDateChip from './DeliveryDateChip';
import DraftLineList from './DraftLineList';
import DraftNotices from './DraftNotices';
import OrderNotes from './OrderNotes';
import RiskBar from './RiskBar';
import TotalsFooter from './TotalsFooter';

function describeDraftState(draft) {
  if (draft.isCopy) return draft.isModified ? 'Not saved yet' : 'Editing';
  if (draft.hasWriteError) return 'Draft not saved';
  return hasDraftContent(draft) && 'Draft saved';
}

/** `data` is the result of `getOrderEditorData`. */
export default function OrderEditor({ data }) {
  const { customer, savedOrder, openDebt, uninvoicedTotal } = data;
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const listRef = useRef(null);
  const { setFocusedIndex, isKeyboardVisible } = useFocusedRow(listRef);
  const [includesOrder, setIncludesOrder] = useSetting('riskIncludesCurrentOrder', true);
  const [isCorrectionOpen, setIsCorrectionOpen] = useState(false);

  const draftStore = useOrderDraft(data);
  const draft = useStore(draftStore);
  const { header, lines, isCopy, updateHeader } = draft;
  const totals = calculateOrderTotals(lines);
  const creditLimit = customer?.creditLimit ?? null;
  const credit = {
    creditLimit,
    openDebt,
    uninvoicedTotal,
    includesOrder,
    orderTotal: totals.total,
  };
  const risk = calculateCreditRisk(credit);
  const deliveryDateError = findDeliveryDateError(header, today);
  const hasCustomer = customer !== null;
  const isLocked = savedOrder?.isEditable === false && !draft.isClosed;

  useRepeatedOrder(draftStore, data.repeat);
  const addProposal = useOrderProposal(draftStore);
  const confirmDiscard = useLeaveOrderEditor(draftStore, { hasCustomer });
  const [saveOrder, isSaving] = useSaveOrder({
    draftStore,
    risk,
    onInvalidLine: (index) => listRef.current?.scrollToIndex({ index, animated: true }),
  });
  const openPicker = (screen) =>
    navigation.navigate(screen, { customerId: header.customerId, draftId: header.id });

  const screenHeader = (
    <>
      <BackHeader
        title={header.customerName}
        subtitle={joinDetails(
          'Order',
          formatDate(isCopy ? header.date : today),
          describeDraftState(draft),
        )}
      >
        <DeliveryDateChip
          deliveryDate={header.deliveryDate}
          hasError={deliveryDateError !== null}
          onChange={(deliveryDate) => updateHeader({ deliveryDate })}
        />
      </BackHeader>
      {deliveryDateError && (
        <AppText role="alert" variant="detail" color="danger" align="right">
          {deliveryDateError}
        </AppText>
      )}
      {hasCustomer && !isKeyboardVisible && (
        <RiskBar credit={credit} risk={risk} onIncludesOrderChange={setIncludesOrder} />
      )}
    </>
  );

  const footer = isLocked ? (
    <Button
      title="Request correction"
      icon="chatbubble-ellipses-outline"
      onPress={() => setIsCorrectionOpen(true)}
    />
  ) : (
    <TotalsFooter
      totals={totals}
      title="Save"
      disabled={lines.length === 0}
      isLoading={isSaving}
      onPress={saveOrder}
    />
  );

  const listHeader = (
    <>
      <DraftNotices
        savedOrder={draft.isClosed ? null : savedOrder}
        hasCustomer={hasCustomer}
        hasWriteError={draft.hasWriteError}
      />
      <Row align="stretch">
        <Button
          title="Proposal"
          icon="sparkles-outline"
          variant="secondary"
          onPress={addProposal}
          style={styles.tool}
        />
        <Button
          title="Add products"
          icon="search"
          variant="secondary"
          onPress={() => openPicker('ProductSearch')}
          style={styles.tool}
        />
      </Row>
    </>
  );

  const listFooter = (
    <>
      <OrderNotes
        header={header}
        usualDeliveryNotes={customer?.deliveryNotes}
        onChange={updateHeader}
      />
      {!isCopy && hasDraftContent(draft) && (
        <Button
          title="Discard draft"
          icon="trash-outline"
          variant="dangerText"
          size="small"
          onPress={confirmDiscard}
          style={styles.discard}
        />
      )}
    </>
  );

  const emptyState = (
    <EmptyState
      icon="cart-outline"
      title="No products yet"
      message="Proposal fills in what this customer usually buys."
      actionLabel="Browse the catalogue"
      onAction={() => openPicker('Catalogue')}
    />
  );

  return (
    <Screen header={screenHeader} footer={footer}>
      <DraftLineList
        ref={listRef}
        draftStore={draftStore}
        draft={draft}
        onFocusChange={setFocusedIndex}
        header={listHeader}
        footer={listFooter}
        empty={emptyState}
      />
      {isCorrectionOpen && (
        <CorrectionSheet order={savedOrder} onClose={() => setIsCorrectionOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, flexShrink: 1, minHeight: 46 },
  discard: { alignSelf: 'flex-start', marginLeft: Spacing.xs, marginTop: -Spacing.sm },
});
