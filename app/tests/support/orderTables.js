import {
  buildCustomer,
  buildFamily,
  buildPriceList,
  buildProduct,
  buildProductGroup,
  buildRate,
  buildSaleHistory,
} from './builders';

/**
 * Harbour Café and four products. Its proposal is 3 units of House red at 10.00 and 2 packs of
 * Kölsch at its rate of 18.00; Brie is out of stock and Pear cider is withdrawn.
 */
export function buildOrderTables({ customer, ...tables } = {}) {
  return {
    customers: [buildCustomer({ priceListId: 'price-list-1', ...customer })],
    families: [buildFamily(), buildFamily({ id: 'family-2', name: 'Dairy' })],
    productGroups: [
      buildProductGroup(),
      buildProductGroup({ id: 'group-2', name: 'Beer' }),
      buildProductGroup({ id: 'group-3', name: 'Cheese' }),
    ],
    priceLists: [buildPriceList()],
    products: [
      buildProduct({ photoUrl: '/photos/product-1?v=a1' }),
      buildProduct({
        id: 'product-2',
        code: 'P-2',
        name: 'Kölsch 33 cl',
        groupId: 'group-2',
        price: '0.8000',
        taxRate: '0.21000',
        unitsPerPack: 24,
        packaging: 'Tray of 24',
        promo: '5 + 1',
        barcode: '8412345678905',
        weightKg: '0.350',
        storageCondition: 'Ambient',
      }),
      buildProduct({
        id: 'product-3',
        code: 'P-3',
        name: 'Brie',
        familyId: 'family-2',
        groupId: 'group-3',
        price: '181.8200',
        unitsPerPack: 1,
        stock: '0.000',
        discountedStock: true,
      }),
      buildProduct({ id: 'product-4', code: 'P-4', name: 'Pear cider', isActive: false }),
    ],
    rates: [buildRate({ productId: 'product-2', price: '0.7500' })],
    saleHistory: [
      buildSaleHistory(),
      buildSaleHistory({ id: 'sale-2', productId: 'product-2', qty: '48.000' }),
    ],
    ...tables,
  };
}
