import {
  buildCallUrl,
  buildDirectionsUrl,
  buildEmailUrl,
  buildSmsUrl,
  formatAddress,
} from '../../src/domain/contactLinks';
import { buildCustomer } from '../support/builders';

test.each([
  ['+34 600 100 200', 'tel:+34600100200'],
  ['(555) 014-2000 ext. 12', 'tel:5550142000'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['030/123456', 'tel:030123456'],
  ['555 0142 / 555 0143', 'tel:5550142'],
  ['*21*5550142#', null],
  ['ask Ana', null],
  ['', null],
])('the phone "%s" calls %s', (phone, expected) => {
  expect(buildCallUrl({ phone })).toBe(expected);
});

test('an SMS link carries only the number', () => {
  expect(buildSmsUrl({ phone: '555 0142?body=hello' })).toBe('sms:5550142');
});

test.each([
  ['orders@harbour.test', 'mailto:orders@harbour.test'],
  ['ana@harbour.test; luis@harbour.test', 'mailto:ana@harbour.test'],
  ['ana@harbour.test?subject=x', 'mailto:ana@harbour.test%3Fsubject%3Dx'],
  ['none', null],
])('the e-mail "%s" opens %s', (email, expected) => {
  expect(buildEmailUrl({ email })).toBe(expected);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=43.37,-8.4&dirflg=d'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=43.37,-8.4'],
])('directions on %s lead to the coordinates', (platform, expected) => {
  expect(buildDirectionsUrl(buildCustomer(), platform)).toBe(expected);
});

test('directions use the encoded address of a customer at (0, 0)', () => {
  const customer = buildCustomer({ lat: 0, lng: 0, postalAddress: 'Quay & Mill' });

  expect(buildDirectionsUrl(customer, 'ios')).toBe(
    'https://maps.apple.com/?daddr=Quay%20%26%20Mill%2C%20Portmere&dirflg=d',
  );
});

test('there are no directions without coordinates and address', () => {
  expect(
    buildDirectionsUrl(buildCustomer({ lat: null, lng: null, postalAddress: '' }), 'ios'),
  ).toBeNull();
});

test('a slash between spaces still joins the area code and the number', () => {
  expect(buildCallUrl({ phone: '030 / 123456' })).toBe('tel:030123456');
});

test('a street named after the town does not stand for the town', () => {
  expect(formatAddress({ postalAddress: '12 Ashcombe Road', town: 'Ashcombe' })).toBe(
    '12 Ashcombe Road, Ashcombe',
  );
});
