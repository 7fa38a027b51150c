import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const TICK_MS = 20;

/**
 * A proxy on loopback that takes any amount at once, as the system's buffers do, and passes it on at `bytesPerSecond`.
 * Set its `rates` at any time; 0 is silence. End with `close`.
 */
export async function startSlowLink(serverUrl: string, bytesPerSecond = Infinity) {
  const rates = { up: bytesPerSecond, down: bytesPerSecond };
  const carried = { up: 0, down: 0 };
  const sockets = new Set<Socket>();

  function relay(from: Socket, to: Socket, way: 'up' | 'down') {
    let held = Buffer.alloc(0);
    sockets.add(from);
    from.on('data', (chunk) => (held = Buffer.concat([held, chunk]))).on('error', () => to.destroy());
    const timer = setInterval(() => {
      const part = held.subarray(0, Math.min(held.length, Math.ceil((rates[way] * TICK_MS) / 1000)));
      held = held.subarray(part.length);
      carried[way] += part.length;
      if (part.length > 0) to.write(part);
      if (from.destroyed && (held.length === 0 || rates[way] === 0)) to.end();
    }, TICK_MS);
    to.on('close', () => clearInterval(timer));
  }

  const proxy = createServer((device) => {
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    relay(device, server, 'up');
    relay(server, device, 'down');
  });
  await new Promise<void>((resolve) => proxy.listen(0, '127.0.0.1', resolve));
  const cut = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    rates,
    carried,
    /** Drops every open connection. */
    cut,
    close() {
      cut();
      proxy.close();
    },
  };
}
