import useManagedSellers from '../../hooks/useManagedSellers';
import AppText from '../AppText';

/** The history has no seller of its own, so the filter selects customers. */
export default function SellerScopeNote({ sellerCode }) {
  const { getSellerName } = useManagedSellers();
  if (!sellerCode) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      Counts the current customers of {getSellerName(sellerCode)}.
    </AppText>
  );
}
