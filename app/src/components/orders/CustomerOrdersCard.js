export default function CustomerOrdersCard() {
  return null;
}
