import useFormatter from './useFormatter';
import useToday from './useToday';

/** Returns a function that formats an instant for the middle of a sentence: "today, 07:52". */
export default function useInstantPhrase() {
  const { formatInstant } = useFormatter();
  const today = useToday();
  return (instant) =>
    formatInstant(instant, today).replace(/^(Today|Yesterday)/, (word) => word.toLowerCase());
}
