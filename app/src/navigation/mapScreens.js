import RouteMapScreen from '../screens/RouteMapScreen';

export const mapScreens = { shared: {}, sellerOnly: { RouteMap: RouteMapScreen } };
