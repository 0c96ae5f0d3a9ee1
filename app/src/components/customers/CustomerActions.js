import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { hasOrderDraft } from '../../db/orderDrafts';
import useLocalQuery from '../../hooks/useLocalQuery';
import Button from '../Button';
import Row from '../Row';

const MIN_WIDTH_FOR_ICONS = 375;

/** The seller's footer of the customer sheet. */
export default function CustomerActions({ customerId, onAddRemark }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasDraft = useLocalQuery(hasOrderDraft, { customerId }).data;
  const showsIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <Row align="stretch">
      <Button
        label="Add remark"
        icon="chatbubble-ellipses-outline"
        variant="secondary"
        onPress={onAddRemark}
      />
      <Button
        title="Collect"
        icon={showsIcons && 'wallet-outline'}
        variant="secondary"
        flex={2}
        onPress={() => navigation.navigate('Collection', { customerId })}
      />
      <Button
        title={hasDraft ? 'Continue order' : 'New order'}
        icon={showsIcons && !hasDraft && 'add'}
        flex={3}
        onPress={() => navigation.navigate('OrderEditor', { customerId })}
      />
    </Row>
  );
}
