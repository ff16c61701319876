import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** One device's network: a fixed loopback address that leads to the current server process, and can be cut. */
export async function layCable(serverPort: () => number | null) {
  const open = new Set<Socket>();
  const relay = createServer((device) => {
    const port = serverPort();
    if (port === null) return void device.destroy();
    const server = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [device, server],
      [server, device],
    ] as const) {
      open.add(from.setNoDelay());
      from.on('error', () => undefined).pipe(to);
      from.on('close', () => open.delete(from) && to.destroy());
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const cut = () => open.forEach((socket) => socket.destroy());
  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut,
    close() {
      relay.close();
      cut();
    },
  };
}
