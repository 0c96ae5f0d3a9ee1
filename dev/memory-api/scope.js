export function getSellerScope(user) {
  return user.role === 'manager' ? user.managedSellerCodes : [user.sellerCode];
}

export function getCustomerSeller(store, customer) {
  return store.getRow('routes', { id: customer.routeId })?.sellerCode ?? customer.sellerCode;
}
