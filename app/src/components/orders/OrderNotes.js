import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import Sheet from '../Sheet';
import TextField from '../TextField';

const NOTE_FIELDS = [
  { field: 'comment', label: 'Comment', placeholder: 'For the office' },
  { field: 'deliveryNote', label: 'Delivery note', placeholder: 'For the driver' },
];

/** Shows and edits a draft's comment and delivery note. Every keystroke is stored. */
export default function OrderNotes({ header, usualDeliveryNotes, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);
  const filledFields = NOTE_FIELDS.filter(({ field }) => header[field].trim() !== '');

  return (
    <>
      {filledFields.length === 0 ? (
        <Button
          title="Add a comment or delivery note"
          icon="create-outline"
          variant="text"
          size="small"
          onPress={openSheet}
          style={styles.link}
        />
      ) : (
        <Card
          title="Notes"
          accessory={<Icon name="create-outline" color="primary" />}
          onPress={openSheet}
        >
          {filledFields.map(({ field, label }) => (
            <Column key={field}>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText variant="value" numberOfLines={3}>
                {header[field]}
              </AppText>
            </Column>
          ))}
        </Card>
      )}
      {isSheetOpen && (
        <Sheet
          title="Comment and delivery note"
          footer={<Button title="Done" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          {NOTE_FIELDS.map(({ field, ...fieldProps }) => (
            <TextField
              key={field}
              multiline
              value={header[field]}
              onChangeText={(text) => onChange({ [field]: text })}
              {...fieldProps}
            />
          ))}
          {Boolean(usualDeliveryNotes) && (
            <AppText variant="detail" color="textSecondary">
              {`On the customer’s sheet: ${usualDeliveryNotes}`}
            </AppText>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginLeft: Spacing.xs },
});
