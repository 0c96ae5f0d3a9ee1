import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Spacing } from '../../constants/theme';
import { getSoldFigures } from '../../domain/incidentDifferences';
import useFigureFormatter from '../../hooks/useFigureFormatter';
import useFormatter from '../../hooks/useFormatter';
import { formatCount, joinDetails } from '../../utils/text';
import Card from '../Card';
import DividedList from '../DividedList';
import ListRow from '../ListRow';
import OptionSheet from '../OptionSheet';

/** Picks one of `orders`, then one of its lines. `line` is undefined until one is picked. */
export default function OrderLinePicker({ orders, order, line, onPickOrder, onPickLine }) {
  const { formatDate, formatMoney } = useFormatter();
  const { formatUnits } = useFigureFormatter();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function describeOrder({ id, isInvoice, date, erpNumber, lines, total }) {
    const dateText = date && formatDate(date, 'medium');
    const lineCountText = formatCount(lines.length, 'line');
    return isInvoice
      ? { value: id, title: `Invoice ${id}`, subtitle: joinDetails(dateText, lineCountText) }
      : {
          value: id,
          title: `Order of ${dateText}`,
          subtitle: joinDetails(erpNumber, lineCountText, formatMoney(total)),
        };
  }
  function describeLine(orderLine) {
    const { qty, net } = getSoldFigures(orderLine);
    const subtitle = joinDetails(`Sold ${formatUnits(qty)}`, formatMoney(net), orderLine.promo);
    return { value: orderLine.id, title: orderLine.productName, subtitle };
  }
  const orderText = describeOrder(order);
  const lineText = line
    ? describeLine(line)
    : { title: 'Choose the item', subtitle: 'Which line was wrong?' };

  return (
    <Card style={styles.card}>
      <DividedList>
        <ListRow
          icon={order.isInvoice ? 'document-text' : 'cart'}
          title={orderText.title}
          subtitle={orderText.subtitle}
          hasChevron
          onPress={() => setOpenSheet('order')}
        />
        <ListRow
          icon="cube"
          title={lineText.title}
          subtitle={lineText.subtitle}
          titleColor={line ? 'text' : 'primary'}
          hasChevron
          onPress={() => setOpenSheet('line')}
        />
      </DividedList>
      {openSheet === 'order' && (
        <OptionSheet
          title="Order or invoice"
          options={orders.map(describeOrder)}
          value={order.id}
          onChange={onPickOrder}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'line' && (
        <OptionSheet
          title="Item"
          options={order.lines.map(describeLine)}
          value={line?.id}
          onChange={onPickLine}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: Spacing.xs },
});
