import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';

/** Just enough of an SMTP server, on loopback, to take mail in. */
export async function startSmtpInbox() {
  const server = createServer((socket) => {
    let message: string[] | null = null;
    socket.write('220 Ready\r\n');
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
      if (message && line !== '.') return message.push(line);
      if (message) server.emit('mail', message.join('\n'));
      message = line === 'DATA' ? [] : null;
      socket.write(message ? '354 Go on\r\n' : '250 OK\r\n');
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    nextMail: () => once(server, 'mail').then(([text]) => String(text)),
    stop: () => void server.close(),
  };
}
