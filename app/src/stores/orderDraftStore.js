import { createStore } from 'zustand/vanilla';
import { Limits } from '../constants/limits';
import { deleteOrderDraft, writeOrderDraft } from '../db/orderDrafts';
import { saveOrderDraft } from '../db/orderWrites';
import { createOrderLine } from '../domain/orderLines';

/** The drafts that an editor has open, by order id. The screens above it edit the same store. */
export const openDraftStores = new Map();

export const hasDraftContent = ({ header, lines }) =>
  lines.length > 0 || header.comment !== '' || header.deliveryNote !== '';

/** Splits a wire-shaped order into a draft's `{ header, lines }`. */
export function toDraft({ lines, ...header }) {
  return { header, lines: lines.map((line, position) => ({ ...line, position })) };
}

/**
 * Holds the order being edited and stores every edit at once.
 * - `draft` is `{ header, lines }`, and `isStored` says whether it was read from the draft tables.
 * - `isCopy` marks the working copy of a saved order.
 * - `hasWriteError` is set while the latest edits exist only in memory.
 * - `isClosed` is set after Save or Discard; later edits are ignored.
 */
export function createOrderDraftStore({ database, draft, isStored, isCopy, createId, onError }) {
  const indexLines = (lines) => new Map(lines.map((line) => [line.id, line]));
  let storedLines = indexLines(isStored ? draft.lines : []);
  let nextPosition = (draft.lines[draft.lines.length - 1]?.position ?? -1) + 1;
  let queueTail = Promise.resolve();

  function enqueue(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  return createStore((set, get) => {
    // Compares with the last successful write, so that a failed write is repeated by the next one.
    async function writeChanges() {
      const { header, lines, isClosed } = get();
      if (isClosed) return;
      const currentLines = indexLines(lines);
      const changedLines = lines.filter((line) => storedLines.get(line.id) !== line);
      const removedLineIds = [...storedLines.keys()].filter((id) => !currentLines.has(id));
      await database.transaction(
        (transaction) =>
          isCopy || hasDraftContent({ header, lines })
            ? writeOrderDraft(transaction, { header, isCopy, changedLines, removedLineIds })
            : deleteOrderDraft(transaction, { orderId: header.id }),
        { isSilent: true },
      );
      storedLines = currentLines;
      if (get().hasWriteError) set({ hasWriteError: false });
    }

    function applyEdit(changes) {
      if (get().isClosed) return;
      set({ ...changes, isModified: true });
      enqueue(writeChanges).catch((error) => {
        set({ hasWriteError: true });
        onError(error);
      });
    }

    const closeDraft = (write) =>
      enqueue(async () => {
        if (get().isClosed) return;
        await write();
        set({ isClosed: true });
      });

    return {
      ...draft,
      isCopy,
      isModified: isStored,
      isClosed: false,
      hasWriteError: false,

      updateHeader: (fields) => applyEdit({ header: { ...get().header, ...fields } }),

      /**
       * Adds a line for each `{ product, qty?, unit? }` whose product is not on the order yet.
       * Returns `{ addedLineIds, isOverLineLimit }`; past the limit, the rest is left out.
       */
      addItems(items) {
        const { lines } = get();
        const productIds = new Set(lines.map((line) => line.productId));
        const newItems = items.filter(({ product }) => !productIds.has(product.id));
        const newLines = newItems.slice(0, Limits.orderLineCount - lines.length).map((item) => ({
          ...createOrderLine({ ...item, id: createId() }),
          position: nextPosition++,
        }));
        if (newLines.length > 0) applyEdit({ lines: [...lines, ...newLines] });
        return {
          addedLineIds: newLines.map((line) => line.id),
          isOverLineLimit: newLines.length < newItems.length,
        };
      },

      /** Replaces the line `lineId` by `transformLine(line)`. */
      updateLine(lineId, transformLine) {
        const lines = get().lines.map((line) => (line.id === lineId ? transformLine(line) : line));
        applyEdit({ lines });
      },

      removeLines(lineIds) {
        const removedIds = new Set(lineIds);
        applyEdit({ lines: get().lines.filter((line) => !removedIds.has(line.id)) });
      },

      /** Puts a removed line back at its position, unless its product was added again. */
      restoreLine(removedLine) {
        const { lines } = get();
        const isDuplicate = lines.some((line) => line.productId === removedLine.productId);
        if (isDuplicate || lines.length >= Limits.orderLineCount) return;
        applyEdit({ lines: [...lines, removedLine].sort((a, b) => a.position - b.position) });
      },

      /** Queues the order for upload. A new order is dated by `fields`, not by its draft. */
      saveOrder: (fields) =>
        closeDraft(() =>
          saveOrderDraft(database, { header: { ...get().header, ...fields }, lines: get().lines }),
        ),

      discardDraft: () =>
        closeDraft(() =>
          database.transaction((transaction) =>
            deleteOrderDraft(transaction, { orderId: get().header.id }),
          ),
        ),

      waitForWrites: () => queueTail,
    };
  });
}
