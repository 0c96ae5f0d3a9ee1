import { hasCoordinates } from './coordinates';

// Each builder returns null when the customer's value is missing or unreadable.

const MIN_PHONE_DIGITS = 3;

/** Returns the first number in `phone`, without separators, extension or trunk prefix. */
function parsePhoneNumber(phone) {
  const [firstNumber = ''] =
    phone.replace('(0)', '').match(/\+?\s*\(?\d[\d\s().-]*(\/\s*\d[\d\s.-]*)?/) ?? [];
  const [areaCode, subscriberNumber = ''] = firstNumber
    .split('/')
    .map((part) => part.replace(/[^\d+]/g, ''));
  // A slash follows an area code in "030/123456" and separates two numbers in "5550142/5550143".
  const number = areaCode.length < 7 ? areaCode + subscriberNumber : areaCode;
  return number.replace('+', '').length >= MIN_PHONE_DIGITS ? number : null;
}

export function buildCallUrl({ phone }) {
  const number = parsePhoneNumber(phone);
  return number && `tel:${number}`;
}

export function buildSmsUrl({ phone }) {
  const number = parsePhoneNumber(phone);
  return number && `sms:${number}`;
}

export function buildEmailUrl({ email }) {
  const match = email.match(/([^\s@,;<>]+)@([^\s@,;<>]+)/);
  return match && `mailto:${encodeURIComponent(match[1])}@${encodeURIComponent(match[2])}`;
}

/** Appends the town unless the address names it after the street, which may be named after it. */
export function formatAddress({ postalAddress, town }) {
  const [, ...laterParts] = postalAddress.split(/[,\n]/);
  const namesTown = laterParts.some((part) => part.includes(town));
  return [postalAddress, !namesTown && town].filter(Boolean).join(', ');
}

/** `platform` is Platform.OS. A customer without coordinates is found by its address. */
export function buildDirectionsUrl(customer, platform) {
  const isPlaced = hasCoordinates(customer);
  if (!isPlaced && !customer.postalAddress.trim()) return null;
  const destination = isPlaced
    ? `${customer.lat},${customer.lng}`
    : encodeURIComponent(formatAddress(customer));
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
