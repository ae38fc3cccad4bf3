import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import './support/netinfo-module';

import { createNetworkService } from '@/native/network';

let listener;
let unsubscribe;

beforeEach(async () => {
  global.fetch = jest.fn(() => new Promise(() => {}));
  listener = jest.fn();
  unsubscribe = createNetworkService().onConnectivityChange(listener);
  await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
  listener.mockClear();
});

function emitState(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

test('NetInfo makes no reachability request', () => {
  emitState(true);

  expect(global.fetch).not.toHaveBeenCalled();
});

test('a lost link is reported as disconnected', () => {
  emitState(false);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('an unknown state is reported as connected', () => {
  emitState(null);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('an unsubscribed listener is not called', () => {
  unsubscribe();

  emitState(false);

  expect(listener).not.toHaveBeenCalled();
});
