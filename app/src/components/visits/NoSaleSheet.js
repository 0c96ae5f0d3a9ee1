import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useFormatter from '../../hooks/useFormatter';
import useToday from '../../hooks/useToday';
import useVisitActions from '../../hooks/useVisitActions';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Button from '../Button';
import Chip from '../Chip';
import Row from '../Row';
import Sheet from '../Sheet';
import TextField from '../TextField';

const REASONS = ['Closed', 'Buyer away', 'Enough stock', 'Price', 'Unpaid bills', 'Other supplier'];
const OTHER_CHOICE = 'Other';

function getChoice(reason) {
  if (reason === undefined) return null;
  return REASONS.includes(reason) ? reason : OTHER_CHOICE;
}

/** Records a visit without a sale on `date`, or edits and removes the existing `visit`. */
export default function NoSaleSheet({ customer, date, visit, onClose }) {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const { recordNoSale, removeVisit } = useVisitActions();
  const [choice, setChoice] = useState(getChoice(visit?.reason));
  const [originalText] = useState(choice === OTHER_CHOICE ? visit.reason : '');
  const [otherText, setOtherText] = useState(originalText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reason = choice === OTHER_CHOICE ? otherText.trim() : choice;

  function submitVisit() {
    setIsSubmitted(true);
    if (reason) recordNoSale(customer, { date, reason, onSaved: onClose });
  }

  function deleteVisit() {
    onClose();
    removeVisit(customer, visit);
  }

  return (
    <Sheet
      title="No sale"
      subtitle={joinDetails(customer.name, formatRelativeDate(date, today, 'weekday'))}
      hasUnsavedChanges={otherText !== originalText}
      onClose={onClose}
      footer={
        <Row>
          {visit && (
            <Button
              label="Remove no sale"
              icon="trash-outline"
              variant="dangerSecondary"
              onPress={deleteVisit}
            />
          )}
          <Button title="Save visit" icon="checkmark" flex onPress={submitVisit} />
        </Row>
      }
    >
      <AppText variant="label">Why was there no sale?</AppText>
      <Row wrap role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {[...REASONS, OTHER_CHOICE].map((title) => (
          <Chip
            key={title}
            title={title}
            isSelected={choice === title}
            onPress={() => setChoice(title)}
          />
        ))}
      </Row>
      {isSubmitted && !choice && (
        <AppText role="alert" variant="detail" color="danger">
          Choose a reason.
        </AppText>
      )}
      {choice === OTHER_CHOICE && (
        <TextField
          label="Other reason"
          autoFocus
          value={otherText}
          error={isSubmitted && !reason && 'Write the reason.'}
          onChangeText={setOtherText}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { rowGap: 2 },
});
