import BackHeader from '../components/BackHeader';
import Screen from '../components/Screen';

export default function HistoryScreen() {
  return <Screen header={<BackHeader title="History" />} />;
}
