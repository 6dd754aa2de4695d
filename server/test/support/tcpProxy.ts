import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback proxy for the server at `targetUrl`. Stopping it simulates an outage of that server. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  const hungSockets = new WeakSet<Socket>();
  let isHanging = false;

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function forwardSocket(source: Socket, destination: Socket) {
    source.pipe(destination);
    source.on('close', () => {
      if (!hungSockets.has(source)) destination.destroySoon();
    });
  }

  const server = createServer({ noDelay: true }, (socket) => {
    trackSocket(socket);
    if (isHanging) return;
    const upstream = connect({ host: target.hostname, port: Number(target.port || 5432), noDelay: true });
    forwardSocket(socket, trackSocket(upstream));
    forwardSocket(upstream, socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${port}` }).href,
    dropConnections,
    stop() {
      server.close();
      dropConnections();
    },
    restart: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    /** Keeps both ends of every connection open, and passes on neither data nor a close. */
    stopForwarding() {
      isHanging = true;
      for (const socket of sockets) hungSockets.add(socket.unpipe());
    },
    /** The earlier connections stay hung, as after a failover. */
    forwardNewConnections() {
      isHanging = false;
    },
  };
}

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
