// Stands in for the native half of React Native's networking. Its XMLHttpRequest and FormData are the real ones.
import { EventEmitter } from 'node:events';
import { request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

interface Part {
  headers: Record<string, string>;
  string?: string;
  uri?: string;
}

export interface Sent {
  method: string;
  url: string;
  headers: Record<string, string>;
}

type Reply = { status: number; body: Buffer | string } | 'timeout' | 'lost';
type Interceptor = (sent: Sent, forward: () => Promise<Reply>) => Reply | Promise<Reply>;

const BOUNDARY = 'form-boundary';
const passThrough: Interceptor = (_, forward) => forward();

export const network = {
  sent: [] as Sent[],
  /** Replace it to delay, lose or answer a request. */
  intercept: passThrough,
  reset() {
    network.sent = [];
    network.intercept = passThrough;
  },
};

function multipart(parts: Part[]): Buffer {
  const { File } = require('expo-file-system');
  const encoded = parts.flatMap(({ headers, string, uri }) => {
    const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return [`--${BOUNDARY}\r\n${head.join('')}\r\n`, string ?? new File(uri).bytesSync(), '\r\n'];
  });
  return Buffer.concat([...encoded, `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece)));
}

async function forward({ method, url, headers }: Sent, data: string | { getParts(): Part[] } | null): Promise<Reply> {
  const isForm = data !== null && typeof data === 'object';
  // Android refuses a form that already has any other type.
  if (isForm && !(headers['content-type'] ?? 'multipart/').startsWith('multipart/')) return 'lost';
  const formType = isForm ? { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` } : {};
  return new Promise((resolve) =>
    httpRequest(url, { method, headers: { ...headers, ...formType }, agent: false }, (response) =>
      buffer(response).then(
        (body) => resolve({ status: response.statusCode!, body }),
        () => resolve('lost'),
      ),
    )
      .on('error', () => resolve('lost'))
      .end(isForm ? multipart(data.getParts()) : data),
  );
}

const events = new EventEmitter().setMaxListeners(0);
let lastId = 0;

const nativeNetworking = {
  addListener(event: string, listener: () => void) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },
  async sendRequest(
    method: string,
    _trackingName: unknown,
    url: string,
    headers: Sent['headers'],
    data: Parameters<typeof forward>[1],
    responseType: 'text' | 'base64',
    _isIncremental: unknown,
    _timeout: unknown,
    onCreated: (id: number) => void,
  ) {
    const id = ++lastId;
    const sent = { method, url, headers };
    network.sent.push(sent);
    onCreated(id);
    const reply = await network.intercept(sent, () => forward(sent, data));
    if (typeof reply === 'string') return events.emit('didCompleteNetworkResponse', [id, reply, reply === 'timeout']);
    events.emit('didReceiveNetworkResponse', [id, reply.status, {}, url]);
    events.emit('didReceiveNetworkData', [id, reply.body.toString(responseType === 'text' ? 'utf8' : 'base64')]);
    return events.emit('didCompleteNetworkResponse', [id, null, false]);
  },
  abortRequest() {},
};

jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({ default: nativeNetworking }));
Object.assign(globalThis, {
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: require('react-native/Libraries/Network/FormData').default,
});
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
