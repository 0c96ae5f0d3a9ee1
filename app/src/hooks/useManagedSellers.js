import { listSellers } from '../db/sellerQueries';
import useLocalQuery from './useLocalQuery';
import useSession from './useSession';

/** Returns the manager's `sellers`, each `{ code, name }`, and `getSellerName(code)`. */
export default function useManagedSellers() {
  const { managedSellerCodes } = useSession().user;
  const sellers = useLocalQuery(listSellers, { sellerCodes: managedSellerCodes }).data ?? [];
  const getSellerName = (code) => sellers.find((seller) => seller.code === code)?.name ?? code;
  return { sellers, getSellerName };
}
