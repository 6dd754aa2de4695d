import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback proxy for the server at `targetUrl`. Stopping it looks, to a client, like that server going down. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    const upstream = connect({ host: target.hostname, port: Number(target.port || 5432), noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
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
  };
}

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
