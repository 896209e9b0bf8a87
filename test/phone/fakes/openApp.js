import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { App } from '../../../src/App.js';
import { startRuntime } from '../../../src/runtime/startRuntime.js';
import { createListeners } from '../../../src/utils/listeners.js';
import { createFakeServer } from './fakeServer.js';
import { createLocalPushChannel } from './localPushChannel.js';
import { createMemorySocket } from './memorySocket.js';
import { USUAL_REPLIES } from './records.js';

const answering = (answers) =>
  Object.fromEntries(Object.entries(answers).map(([call, answer]) => [call, jest.fn(async () => answer)]));

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The app's runtime on fakes and fake timers, signed in, with no screen. */
export async function startOnFakes(replies) {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  const [server, socket, pushChannel, fixes] = [
    createFakeServer({ ...USUAL_REPLIES, ...replies }),
    createMemorySocket(),
    createLocalPushChannel(),
    createListeners(),
  ];
  const device = {
    secureStore: { get: async (key) => (key === 'sessionToken' ? 'a-token' : null), remove: jest.fn() },
    location: {
      ...answering({ permission: 'granted', startTracking: undefined, stopTracking: undefined }),
      onFix: fixes.add,
    },
    notifications: answering({
      permission: 'granted',
      scheduledIds: [],
      nameChannels: undefined,
      setService: undefined,
      show: undefined,
      cancelAll: undefined,
      onTap: undefined,
    }),
    speech: answering({ stop: undefined }),
    crashReports: { report: jest.fn() },
    eraseFiles: jest.fn(),
    Map: View,
    createPushChannel: () => pushChannel,
  };
  const runtime = startRuntime(device, { adapter: server.adapter, openSocket: () => socket });
  await pass(10);
  return { runtime, server, socket, pushChannel, device, giveFix: fixes.emit };
}

export async function openApp(replies) {
  const fakes = await startOnFakes(replies);
  render(<App runtime={fakes.runtime} />);
  await pass(100);
  await pass(100);
  return fakes;
}
