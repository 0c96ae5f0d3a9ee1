import { useMemo } from 'react';
import { Limits } from '../constants/limits';
import {
  changeDiscountType,
  changeLineUnit,
  stepLineQuantity,
  typeLineField,
} from '../domain/orderLines';
import useDialogs from './useDialogs';
import useServices from './useServices';

/** Returns the edits of the lines of `draftStore`, with their haptics and messages. */
export default function useLineActions(draftStore) {
  const { showToast } = useDialogs();
  const { haptics } = useServices();

  return useMemo(() => {
    const { header, addItems, updateLine, removeLines, restoreLine } = draftStore.getState();

    function addItemsWithinLimit(items) {
      const result = addItems(items);
      if (result.isOverLineLimit) {
        showToast({
          message: `An order holds ${Limits.orderLineCount} lines. Save this one and start another.`,
          tone: 'danger',
        });
      }
      return result;
    }

    return {
      addItems: addItemsWithinLimit,
      addProduct(product) {
        haptics.notifySelection();
        addItemsWithinLimit([{ product }]);
      },
      stepQuantity(lineId, step) {
        haptics.notifySelection();
        updateLine(lineId, (line) => stepLineQuantity(line, step));
      },
      typeField: (lineId, field, text) =>
        updateLine(lineId, (line) => typeLineField(line, field, text)),
      changeUnit: (lineId, unit) => updateLine(lineId, (line) => changeLineUnit(line, unit)),
      changeDiscountType: (lineId, type) =>
        updateLine(lineId, (line) => changeDiscountType(line, type)),
      setNote: (lineId, note) => updateLine(lineId, (line) => ({ ...line, note })),
      removeLine(line) {
        removeLines([line.id]);
        showToast({
          message: `${line.productName} removed`,
          actionLabel: 'Undo',
          onAction: () => restoreLine(line),
          ownerId: header.id,
        });
      },
    };
  }, [draftStore, showToast, haptics]);
}
