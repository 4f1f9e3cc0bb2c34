import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

// Axios looks for this as it loads, so import this file before the app.
global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

// An answer is drawn a round after it arrives, and what it draws may ask again.
const QUIET_ROUNDS = 3;

const emit = (event, ...details) => DeviceEventEmitter.emit(event, details);

async function carry(id, { url, method, headers, data, responseType }) {
  const sent = data.base64 ? Buffer.from(data.base64, 'base64') : data.string;
  const [response] = await once(http.request(url, { method, headers }).end(sent), 'response');
  const body = await buffer(response);
  emit('didReceiveNetworkResponse', id, response.statusCode, response.headers, url);
  emit('didReceiveNetworkData', id, body.toString(responseType === 'text' ? 'utf8' : 'base64'));
  emit('didCompleteNetworkResponse', id);
}

/**
 * Stands in for the phone's network layer, beneath React Native's own XMLHttpRequest. Calls wait
 * for the function it gives, which carries them and runs timers until the app asks for no more.
 */
export function connectNetworking() {
  const waiting = [];
  let lastId = 0;
  NativeModules.Networking.sendRequest.mockImplementation((call, onStart) => {
    waiting.push([++lastId, call]);
    onStart(lastId);
  });

  return async function settle() {
    for (let quietRounds = 0; quietRounds < QUIET_ROUNDS; quietRounds += 1) {
      if (waiting.length > 0) quietRounds = 0;
      await act(async () => {
        await Promise.all(waiting.splice(0).map((entry) => carry(...entry)));
        await jest.advanceTimersByTimeAsync(100);
      });
    }
  };
}
