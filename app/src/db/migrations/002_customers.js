export default `
CREATE INDEX customers_by_route ON customers (routeId, visitDay);
`;
