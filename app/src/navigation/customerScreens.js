export const customerScreens = { shared: {}, sellerOnly: {} };
