import { listProposalItems } from '../db/proposalQueries';
import { formatCount } from '../utils/text';
import useDialogs from './useDialogs';
import useGuardedAction from './useGuardedAction';
import useLineActions from './useLineActions';
import useSession from './useSession';
import useToday from './useToday';

/** Returns a function that adds the customer's usual products to the draft, with Undo. */
export default function useOrderProposal(draftStore) {
  const { database } = useSession();
  const { showToast } = useDialogs();
  const { addItems } = useLineActions(draftStore);
  const today = useToday();

  const [addProposal] = useGuardedAction(
    async () => {
      const { header, removeLines } = draftStore.getState();
      const items = await listProposalItems(database, { customerId: header.customerId, today });
      const { addedLineIds, isOverLineLimit } = addItems(items);
      if (isOverLineLimit) return;
      if (items.length === 0) {
        showToast({ message: 'Nothing to propose: no purchases in the last 3 months.' });
      } else if (addedLineIds.length === 0) {
        showToast({ message: 'The usual products are already on this order.' });
      } else {
        showToast({
          message: `${formatCount(addedLineIds.length, 'product')} proposed`,
          actionLabel: 'Undo',
          onAction: () => removeLines(addedLineIds),
          ownerId: header.id,
        });
      }
    },
    { errorMessage: 'The proposal could not be made. Try again.' },
  );
  return addProposal;
}
