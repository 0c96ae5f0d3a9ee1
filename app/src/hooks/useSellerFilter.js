import useReportFilters from './useReportFilters';
import useSession from './useSession';

/** Returns the seller code that a manager selected, or null for all sellers and for a seller. */
export default function useSellerFilter() {
  const { user, isManager } = useSession();
  const sellerCode = useReportFilters((state) => state.sellerCode);
  // A sync can remove the selected seller from the manager's scope.
  return isManager && user.managedSellerCodes.includes(sellerCode) ? sellerCode : null;
}
