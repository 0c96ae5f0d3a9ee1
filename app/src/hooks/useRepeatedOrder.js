import { useEffect, useEffectEvent } from 'react';
import { formatCount } from '../utils/text';
import useDialogs from './useDialogs';
import useLineActions from './useLineActions';

/** Adds the items of `repeat`, if there is one, to the draft when the editor opens. */
export default function useRepeatedOrder(draftStore, repeat) {
  const { showToast } = useDialogs();
  const { addItems } = useLineActions(draftStore);

  const addRepeatedItems = useEffectEvent(() => {
    if (!repeat) return;
    const { addedLineIds, isOverLineLimit } = addItems(repeat.items);
    if (isOverLineLimit) return;
    const added = `${formatCount(addedLineIds.length, 'product')} added at today’s prices.`;
    const withdrawn = repeat.withdrawnCount > 0 ? ` ${repeat.withdrawnCount} no longer sold.` : '';
    showToast({ message: added + withdrawn });
  });

  useEffect(() => addRepeatedItems(), []);
}
