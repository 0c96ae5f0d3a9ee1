export default `
CREATE INDEX products_by_group ON products (groupId);
`;
