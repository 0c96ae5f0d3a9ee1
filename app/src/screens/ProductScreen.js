import BackHeader from '../components/BackHeader';
import ProductDetailCards from '../components/catalogue/ProductDetailCards';
import ProductOverviewCard from '../components/catalogue/ProductOverviewCard';
import ProductStockCard from '../components/catalogue/ProductStockCard';
import Chip from '../components/Chip';
import EmptyState from '../components/EmptyState';
import ProductOrderFooter from '../components/orders/ProductOrderFooter';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { getProductDetails } from '../db/productQueries';
import useLocalQuery from '../hooks/useLocalQuery';
import useOpenDraft from '../hooks/useOpenDraft';

/** The product sheet. `customerId` selects the price, and `draftId` is the order to add it to. */
export default function ProductScreen({ route, navigation }) {
  const { productId, customerId, draftId } = route.params;
  const draftStore = useOpenDraft(draftId);
  const query = useLocalQuery(getProductDetails, { productId, customerId });
  const product = query.data;

  const header = (
    <BackHeader
      title="Product"
      subtitle={product?.customerName && `Prices for ${product.customerName}`}
    >
      {product && (
        <Chip
          title="Statistics"
          icon="stats-chart-outline"
          tone="primary"
          onPress={() => navigation.navigate('History', { customerId, productId })}
        />
      )}
    </BackHeader>
  );
  const footer = product && draftStore && (
    <ProductOrderFooter product={product} draftStore={draftStore} />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={query}>
        {() =>
          product ? (
            <ScrollContent>
              <ProductOverviewCard product={product} />
              <ProductStockCard key={product.id} product={product} />
              <ProductDetailCards product={product} />
            </ScrollContent>
          ) : (
            <EmptyState
              icon="basket-outline"
              title="This product is no longer sold"
              message="The ERP has removed it from the catalogue."
              actionLabel="Go back"
              onAction={navigation.goBack}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
