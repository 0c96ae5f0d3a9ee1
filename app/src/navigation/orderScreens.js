export const orderScreens = { shared: {}, sellerOnly: {} };
