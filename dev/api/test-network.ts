import { once } from 'node:events';
import { createServer, type IncomingMessage, request, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Stands between phones and a loopback server, and fails as mobile networks do. */
export async function startTestNetwork(serverUrl: string) {
  function forward(incoming: IncomingMessage, onReply: (reply: IncomingMessage) => void) {
    const { url: path, method, headers } = incoming;
    const outgoing = request(serverUrl, { path, method, headers }, onReply);
    incoming.pipe(outgoing).on('error', () => incoming.socket.destroy());
  }

  const passOn: RequestListener = (incoming, response) =>
    forward(incoming, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)),
    );

  const faults = {
    'no signal': (_incoming, response) => void response.destroy(),
    'a lost reply': (incoming, response) => forward(incoming, () => response.destroy()),
    'a reply that never ends': (_incoming, response) => void response.write('{'),
    'a Wi-Fi login page': (_incoming, response) => void response.end('<h1>Log in</h1>'),
    'a proxy that wants a password': (_incoming, response) => void response.writeHead(401).end(),
    'a gateway with no server': (_incoming, response) => void response.writeHead(502).end(),
    'a reply of the wrong shape': (_incoming, response) =>
      void response.end(JSON.stringify({ success: true, data: {}, error: null })),
  } satisfies Record<string, RequestListener>;

  const pathsRequested: string[] = [];
  let textSent = '';
  let fault: keyof typeof faults | null = null;
  let faultyPaths = '/';

  const server = createServer((incoming, response) => {
    const path = incoming.url ?? '/';
    pathsRequested.push(path);
    textSent += [path, ...incoming.rawHeaders].join('\n');
    incoming.on('data', (piece) => (textSent += String(piece)));
    response.on('finish', () => server.emit('answered'));
    const handle = fault && path.startsWith(faultyPaths) ? faults[fault] : passOn;
    handle(incoming, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    pathsRequested,
    /** The paths, headers and bodies of all requests so far. */
    textSent: () => textSent,
    nextRequest: () => once(server, 'request'),
    nextAnswer: () => once(server, 'answered'),
    setFault(next: keyof typeof faults | null, pathPrefix = '/') {
      fault = next;
      faultyPaths = pathPrefix;
    },
    stop: () => server.close().closeAllConnections(),
  };
}
