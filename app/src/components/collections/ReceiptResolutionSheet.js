import { useState } from 'react';

import { Messages } from '../../constants/messages';
import useGuardedAction from '../../hooks/useGuardedAction';
import useReceiptWriter from '../../hooks/useReceiptWriter';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Sheet from '../Sheet';
import TextField from '../TextField';

const MAX_NOTE_LENGTH = 500;

const WORDING = {
  voided: {
    title: 'Void this receipt',
    explanation:
      'The customer or the office may have a copy. The receipt stays in the day summary as voided, and the office gets your reason.',
    fieldLabel: 'Reason',
    buttonTitle: 'Void receipt',
  },
  handedToOffice: {
    title: 'Hand to the office',
    explanation:
      'The office will book this money itself. The receipt stays in the day summary and is not sent again.',
    fieldLabel: 'Note (optional)',
    buttonTitle: 'Mark as handed to office',
  },
};

/** Closes a receipt for good. `resolution` is "voided", which needs a reason, or "handedToOffice". */
export default function ReceiptResolutionSheet({ receipt, resolution, onClose }) {
  const { resolveReceipt } = useReceiptWriter();
  const [note, setNote] = useState('');
  const [isValidated, setIsValidated] = useState(false);
  const { title, explanation, fieldLabel, buttonTitle } = WORDING[resolution];
  const isVoiding = resolution === 'voided';
  const isLocked = !receipt.isEditable && !receipt.resolution;
  const lacksReason = isVoiding && note.trim() === '';

  const [submitResolution, isSaving] = useGuardedAction(async () => {
    setIsValidated(true);
    if (lacksReason) return;
    await resolveReceipt(receipt, { resolution, resolutionNote: note.trim() });
    onClose();
  });

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={note !== ''}
      onClose={onClose}
      footer={
        <Button
          title={buttonTitle}
          variant={isVoiding ? 'danger' : 'primary'}
          disabled={isLocked}
          isLoading={isSaving}
          onPress={submitResolution}
        />
      }
    >
      {isLocked ? (
        <Banner tone="danger" message={Messages.receiptLocked} />
      ) : (
        <AppText color="textSecondary">{explanation}</AppText>
      )}
      <TextField
        label={fieldLabel}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
        error={isValidated && lacksReason && 'Say why this receipt is void.'}
      />
    </Sheet>
  );
}
