// Import this before the app's modules. It gives axios React Native's own XMLHttpRequest and FormData, as on a
// phone, and stands in only for the native module beneath them.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// Expo patches FormData at launch, which its Jest preset mocks away.
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');

export const API_URL = 'https://api.example.com';

process.env.EXPO_PUBLIC_API_URL = API_URL;
Object.assign(globalThis, {
  XMLHttpRequest: NativeXMLHttpRequest,
  FormData: installFormDataPatch(NativeFormData),
});

export interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; formData?: { uri: string; headers: unknown }[] };
  timeout: number;
}

export type Reply = { status: number; type?: string; body?: string } | 'offline' | 'timeout';

export function json(status: number, value: unknown): Reply {
  return { status, type: 'application/json', body: JSON.stringify(value) };
}

export const network = {
  requests: [] as NativeRequest[],
  answer: (async () => 'offline') as (request: NativeRequest) => Reply | Promise<Reply>,
};

async function perform(id: number, request: NativeRequest) {
  network.requests.push(request);
  const reply = await network.answer(request);
  if (typeof reply === 'string') {
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, reply, reply === 'timeout']);
    return;
  }
  const headers = reply.type ? { 'Content-Type': reply.type } : {};
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, reply.status, headers, request.url]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [id, reply.body ?? '']);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, null, false]);
}

let lastId = 0;
NativeModules.Networking.sendRequest.mockImplementation(
  Platform.select({
    ios: (request, onCreated) => {
      onCreated(++lastId);
      void perform(lastId, request);
    },
    android: (method, url, id, headers, data, _type, _incremental, timeout) =>
      void perform(id, { method, url, headers: Object.fromEntries(headers), data, timeout }),
  }),
);
