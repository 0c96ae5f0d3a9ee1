import { createPushService } from '../../src/services/pushService';

let sockets, messages, pushService;

function createSocket(url) {
  sockets.push({ url, send: jest.fn(), close: jest.fn() });
  return sockets.at(-1);
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  messages = [];
  pushService = createPushService({
    apiBaseUrl: 'https://routebook.test/',
    token: 'abc',
    createSocket,
  });
  pushService.onMessage((message) => messages.push(message));
  pushService.register();
});

afterEach(() => jest.useRealTimers());

test('the token travels in the first frame, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://routebook.test/ws/sync');
  expect(sockets[0].send.mock.calls).toEqual([['{"type":"authenticate","token":"abc"}']]);
});

test('only known messages reach the handler', () => {
  for (const data of ['{"type":"ready"}', 'not JSON', '{"type":"other"}', '{"type":"changes"}']) {
    sockets[0].onmessage({ data });
  }

  expect(messages).toEqual([{ type: 'ready' }, { type: 'changes' }]);
});

test('a lost connection is reopened', () => {
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('a refused token is reported and not tried again', () => {
  sockets[0].onclose({ code: 4401 });
  jest.runAllTimers();

  expect([messages, sockets.length]).toEqual([[{ type: 'unauthorized' }], 1]);
});

test('unregister cancels a scheduled reconnection', () => {
  sockets[0].onclose({ code: 1006 });

  pushService.unregister();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

test('registering twice opens one connection', () => {
  pushService.register();

  expect(sockets).toHaveLength(1);
});
