import { useState } from 'react';

import {
  findIncidentLine,
  getSoldFigures,
  listOverriddenFigures,
  readIncidentForm,
} from '../domain/incidentDifferences';
import useFormatter from './useFormatter';

/**
 * The state of the incident form. It starts on the first of `orders` and on the line of the stored
 * `incident` or of `productId`. A figure that was not typed follows the delivered quantity.
 */
export default function useIncidentForm({ orders, incident, productId }) {
  const { formatDecimalInput } = useFormatter();
  const formatField = (field, value) => formatDecimalInput(value, field === 'qty' ? 0 : 2);

  function createInitialState() {
    const line = findIncidentLine(orders[0].lines, incident ?? { productId });
    const figures = incident && line ? listOverriddenFigures(getSoldFigures(line), incident) : [];
    const texts = Object.fromEntries(
      figures.map(([field, value]) => [field, formatField(field, value)]),
    );
    return { order: orders[0], line, texts: { ...texts, note: incident?.note ?? '' } };
  }

  const [{ order, line, texts }, setState] = useState(createInitialState);
  const [hasTypedInput, setHasTypedInput] = useState(false);
  const [isValidated, setIsValidated] = useState(false);
  const { delivered, errors, differences } = line
    ? readIncidentForm(getSoldFigures(line), texts)
    : {};

  function selectLine(nextOrder, nextLine) {
    if (nextLine && nextLine === line) return;
    setState({ order: nextOrder, line: nextLine, texts: { note: texts.note } });
    setIsValidated(false);
  }

  return {
    order,
    line,
    differences,
    hasTypedInput,
    errors: isValidated ? errors : {},
    getText: (field) => texts[field] ?? formatField(field, delivered[field]),
    setText(field, text) {
      setState((state) => ({ ...state, texts: { ...state.texts, [field]: text } }));
      setHasTypedInput(true);
    },
    pickOrder(orderId) {
      if (orderId === order.id) return;
      const nextOrder = orders.find(({ id }) => id === orderId);
      selectLine(nextOrder, findIncidentLine(nextOrder.lines, { productId: line?.productId }));
    },
    pickLine: (lineId) =>
      selectLine(
        order,
        order.lines.find(({ id }) => id === lineId),
      ),
    /** Shows the errors and returns null, or returns the incident's own fields. */
    validateFields() {
      setIsValidated(true);
      if (Object.keys(errors).length > 0) return null;
      return {
        ...differences,
        orderId: order.id,
        productId: line.productId,
        note: texts.note.trim(),
      };
    },
  };
}
