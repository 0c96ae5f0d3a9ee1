import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import useFormatter from '../../hooks/useFormatter';
import useSession from '../../hooks/useSession';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import IconButton from '../IconButton';
import Row from '../Row';
import StatusBadge from '../StatusBadge';

export default function RemarkCard({ remark, today, onEdit, onDelete }) {
  const { user, isManager } = useSession();
  const { formatInstant } = useFormatter();
  const { text, status, createdAt, updatedAt, sellerCode } = remark;
  const author = sellerCode !== user.sellerCode && (remark.sellerName ?? sellerCode);
  const isEdited = Date.parse(updatedAt) > Date.parse(createdAt);
  const isEditable = !isManager && Boolean(remark.isEditable);
  return (
    <Card gap="xs" style={isEditable && styles.editableCard}>
      <AppText selectable>{text}</AppText>
      {status === 'Rejected' && <Banner tone="danger" message={remark.rejectionReason} />}
      <Row gap="none">
        <Row flex wrap style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(author, formatInstant(createdAt, today), isEdited && 'Edited')}
          </AppText>
          {status !== 'Accepted' && <StatusBadge status={status} />}
        </Row>
        {isEditable && (
          <>
            <IconButton icon="create-outline" label="Edit remark" size={20} onPress={onEdit} />
            <IconButton
              icon="trash-outline"
              label="Delete remark"
              size={20}
              color="danger"
              onPress={onDelete}
              style={styles.lastButton}
            />
          </>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  editableCard: { paddingBottom: Spacing.xs },
  details: { rowGap: 2 },
  lastButton: { marginRight: -Spacing.md },
});
