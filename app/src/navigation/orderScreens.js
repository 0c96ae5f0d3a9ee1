import CatalogueScreen from '../screens/CatalogueScreen';
import CustomerOrdersScreen from '../screens/CustomerOrdersScreen';
import OrderEditorScreen from '../screens/OrderEditorScreen';
import OrderScreen from '../screens/OrderScreen';
import ProductScreen from '../screens/ProductScreen';
import ProductSearchScreen from '../screens/ProductSearchScreen';

export const orderScreens = {
  shared: {
    Catalogue: CatalogueScreen,
    CustomerOrders: CustomerOrdersScreen,
    Order: OrderScreen,
    Product: ProductScreen,
  },
  sellerOnly: { OrderEditor: OrderEditorScreen, ProductSearch: ProductSearchScreen },
};
