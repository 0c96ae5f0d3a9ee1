import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { RecordLockedError, saveRecord } from '../../db/outbox';
import { getRecordCustomer } from '../../domain/recordCustomer';
import useDialogs from '../../hooks/useDialogs';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useGuardedAction from '../../hooks/useGuardedAction';
import useIncidentForm from '../../hooks/useIncidentForm';
import useRecordFactory from '../../hooks/useRecordFactory';
import useServices from '../../hooks/useServices';
import useSession from '../../hooks/useSession';
import BackHeader from '../BackHeader';
import Button from '../Button';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import DeliveryFields from './DeliveryFields';
import OrderLinePicker from './OrderLinePicker';

/** Records an incident against a line of one of `orders`, or edits the stored `incident`. */
export default function IncidentForm({ title, orders, incident, productId }) {
  const navigation = useNavigation();
  const { database } = useSession();
  const { haptics, createId } = useServices();
  const { showToast } = useDialogs();
  const createRecord = useRecordFactory();
  // One id per visit to the form, so that no sequence of taps makes two incidents.
  const [id] = useState(createId);
  const form = useIncidentForm({ orders, incident, productId });
  const markSaved = useDiscardGuard(form.hasTypedInput);

  const [saveIncident, isSaving] = useGuardedAction(async () => {
    const fields = form.validateFields();
    if (!fields) return;
    const customer = getRecordCustomer(form.order);
    const record = { ...(incident ?? createRecord(customer, { id, resolution: null })), ...fields };
    try {
      await saveRecord(database, { kind: 'incident', record });
    } catch (error) {
      if (!(error instanceof RecordLockedError)) throw error;
      showToast({
        message: 'This incident has been sent, so it can no longer be changed.',
        tone: 'danger',
      });
      return;
    }
    haptics.notifySuccess();
    showToast({ message: 'Incident saved. It goes with the next sync.' });
    markSaved();
    navigation.goBack();
  });

  return (
    <Screen
      header={<BackHeader title={title} subtitle={form.order.customerName} />}
      footer={
        <Button
          title="Save incident"
          icon="checkmark"
          disabled={!form.line}
          isLoading={isSaving}
          onPress={saveIncident}
        />
      }
    >
      <ScrollContent>
        <OrderLinePicker
          orders={orders}
          order={form.order}
          line={form.line}
          onPickOrder={form.pickOrder}
          onPickLine={form.pickLine}
        />
        {form.line && <DeliveryFields form={form} />}
      </ScrollContent>
    </Screen>
  );
}
