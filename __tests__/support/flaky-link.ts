import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback proxy to `serverUrl` that cuts every connection each time `dropEvery` more bytes have gone up. */
export async function openFlakyLink(serverUrl: string, dropEvery: number) {
  const sockets = new Set<Socket>();
  const link = { url: '', bytesUp: 0, drops: 0, isDown: false, onDrop() {}, close };
  let sinceDrop = 0;

  function drop() {
    sockets.forEach((socket) => socket.destroy());
    sinceDrop = 0;
    link.drops++;
    link.onDrop();
  }

  const proxy = createServer((device) => {
    if (link.isDown) return void device.destroy();
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const [socket, other] of [
      [device, server],
      [server, device],
    ]) {
      sockets.add(socket);
      socket.on('error', () => undefined);
      socket.on('close', () => {
        sockets.delete(socket);
        other.end();
      });
    }
    server.pipe(device);
    device.on('data', (chunk: Buffer) => {
      link.bytesUp += chunk.length;
      if ((sinceDrop += chunk.length) > dropEvery) return drop();
      // Slower than the server's disk, as any real link is.
      device.pause();
      server.write(chunk, () => setTimeout(() => device.resume(), 10));
    });
  });

  function close() {
    sockets.forEach((socket) => socket.destroy());
    return new Promise((resolve) => proxy.close(resolve));
  }

  await new Promise<void>((resolve) => proxy.listen(0, '127.0.0.1', resolve));
  link.url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return link;
}
