import { useState } from 'react';
import { getRecord } from '../../db/records';
import useGuardedAction from '../../hooks/useGuardedAction';
import useLocalQuery from '../../hooks/useLocalQuery';
import useRemarkActions from '../../hooks/useRemarkActions';
import Button from '../Button';
import QueryContent from '../QueryContent';
import Row from '../Row';
import Sheet from '../Sheet';
import TextField from '../TextField';

/** Adds a remark, prefilled with `initialText`, or edits and deletes the remark `remarkId`. */
export default function RemarkSheet({ customer, remarkId, initialText = '', onClose }) {
  const query = useLocalQuery(getRecord, { kind: 'remark', id: remarkId ?? '' });
  const { saveRemark, deleteRemark } = useRemarkActions();
  const [typedText, setTypedText] = useState(null);
  const [error, setError] = useState(null);
  const originalText = query.data?.text ?? initialText;
  const text = typedText ?? originalText;

  const [submitRemark] = useGuardedAction(async () => {
    if (!text.trim()) return setError('Write the remark first.');
    const isUnchanged = text.trim() === query.data?.text && query.data.isEffective;
    if (!isUnchanged) await saveRemark({ customer, remarkId, text: text.trim() });
    onClose();
  });
  const [confirmDeletion] = useGuardedAction(async () => {
    if (await deleteRemark(remarkId)) onClose();
  });

  const field = (
    <TextField
      label="Remark"
      placeholder="What should you or the office remember?"
      multiline
      autoFocus
      value={text}
      error={error}
      onChangeText={(newText) => {
        setTypedText(newText);
        setError(null);
      }}
    />
  );

  return (
    <Sheet
      title={remarkId ? 'Edit remark' : 'Add remark'}
      subtitle={customer.name}
      hasUnsavedChanges={text !== originalText}
      onClose={onClose}
      footer={
        <Row>
          {query.data && (
            <Button
              label="Delete remark"
              icon="trash-outline"
              variant="dangerSecondary"
              onPress={confirmDeletion}
            />
          )}
          <Button title="Save remark" icon="checkmark" flex onPress={submitRemark} />
        </Row>
      }
    >
      {remarkId ? <QueryContent query={query}>{() => field}</QueryContent> : field}
    </Sheet>
  );
}
