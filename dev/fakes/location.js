import { DEMO_POSITION } from '../fixtures';
import { recordEvent } from './eventLog';

/** `condition` is "granted", "denied", "disabled" or "noFix". */
export function createFakeLocation({ condition = 'granted', position = DEMO_POSITION } = {}) {
  const hasPermission = async () => condition !== 'denied';
  return {
    hasPermission,
    requestPermission: hasPermission,
    isEnabled: async () => condition !== 'disabled',
    async watchPosition(listener) {
      if (condition === 'noFix') throw new Error('The fake location has no fix.');
      recordEvent('startLocation');
      listener(position);
      return () => recordEvent('stopLocation');
    },
  };
}
