import CollectionScreen from '../screens/CollectionScreen';
import DaySummaryScreen from '../screens/DaySummaryScreen';
import InvoiceScreen from '../screens/InvoiceScreen';
import OutstandingScreen from '../screens/OutstandingScreen';
import ReceiptScreen from '../screens/ReceiptScreen';

export const collectionScreens = {
  shared: {
    DaySummary: DaySummaryScreen,
    Invoice: InvoiceScreen,
    Outstanding: OutstandingScreen,
    Receipt: ReceiptScreen,
  },
  sellerOnly: { Collection: CollectionScreen },
};
