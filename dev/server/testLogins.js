const PASSWORD = 'routebook-demo';
const MANAGED_SELLER_COUNT = 10;

/** The demo company's logins. Larger companies add seller4@example.com and so on. */
export const LOGINS = {
  marta: { email: 'marta@example.com', password: PASSWORD },
  daniel: { email: 'daniel@example.com', password: PASSWORD },
  ines: { email: 'ines@example.com', password: PASSWORD },
  manager: { email: 'manager@example.com', password: PASSWORD },
};

const NAMED_SELLER_LOGINS = [LOGINS.marta, LOGINS.daniel, LOGINS.ines];

/** One login a seller, then a manager of the first ten who can also open the back office. */
export function createTestLogins(sellers) {
  const sellerLogins = sellers.map(({ code, name }, index) => ({
    email: NAMED_SELLER_LOGINS[index]?.email ?? `seller${index + 1}@example.com`,
    password: PASSWORD,
    name,
    role: 'seller',
    sellerCode: code,
    managedSellerCodes: [],
  }));
  const managerLogin = {
    ...LOGINS.manager,
    name: 'Helen Marsh',
    role: 'manager',
    sellerCode: '',
    managedSellerCodes: sellers.slice(0, MANAGED_SELLER_COUNT).map(({ code }) => code),
  };
  return [...sellerLogins, managerLogin];
}
