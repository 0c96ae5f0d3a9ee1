import { useNavigation } from '@react-navigation/native';
import LiveStockSheet from '../catalogue/LiveStockSheet';
import MenuSheet from '../MenuSheet';
import LineDetailsSheet from './LineDetailsSheet';

/** The sheet `name` of a draft line: its menu, its details or its live stock. */
export default function DraftLineSheets({ name, line, product, header, lineActions, onOpenSheet }) {
  const navigation = useNavigation();
  const { id: draftId, customerId } = header;
  const { productId } = line;
  const closeSheet = () => onOpenSheet(null);
  const openSheet = (sheetName) => onOpenSheet({ name: sheetName, lineId: line.id });

  if (name === 'details')
    return <LineDetailsSheet line={line} lineActions={lineActions} onClose={closeSheet} />;
  if (name === 'stock')
    return (
      <LiveStockSheet productId={productId} productName={line.productName} onClose={closeSheet} />
    );

  const actions = [
    {
      title: 'Price, discount and note',
      icon: 'create-outline',
      onPress: () => openSheet('details'),
    },
    product && {
      title: 'Product sheet',
      icon: 'document-text-outline',
      onPress: () => navigation.navigate('Product', { productId, customerId, draftId }),
    },
    {
      title: 'Photo catalogue',
      icon: 'images-outline',
      onPress: () =>
        navigation.navigate('Catalogue', {
          customerId,
          draftId,
        }),
    },
    {
      title: 'Statistics',
      icon: 'stats-chart-outline',
      onPress: () => navigation.navigate('History', { customerId, productId }),
    },
    product && { title: 'Live stock', icon: 'cube-outline', onPress: () => openSheet('stock') },
    {
      title: 'Remove line',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => lineActions.removeLine(line),
    },
  ];
  return (
    <MenuSheet
      title={line.productName}
      subtitle={line.productCode}
      actions={actions}
      onClose={closeSheet}
    />
  );
}
