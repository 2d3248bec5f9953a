import { once } from 'node:events';
import { createServer } from 'node:http';
import { postToGateway } from './gatewayClient';

async function postToServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return postToGateway({ url, apiKey: 'key' }, {}).finally(() =>
    server.close().closeAllConnections()
  );
}

test('a response of 64 kB is read whole', async () => {
  const text = await postToServer((_request, response) =>
    response.end('a'.repeat(65_536))
  );

  expect(text).toHaveLength(65_536);
});

test('a response over 64 kB is refused before it ends', async () => {
  await expect(
    postToServer((_request, response) => response.write('a'.repeat(65_537)))
  ).rejects.toThrow("The gateway's response exceeds 65536 bytes");
});

test('a 500 is refused without waiting for its body', async () => {
  await expect(
    postToServer((_request, response) => response.writeHead(500).write('a'))
  ).rejects.toThrow('The gateway responded with status 500');
});

test('a redirect is not followed', async () => {
  await expect(
    postToServer((_request, response) =>
      response.writeHead(307, { Location: '/other' }).end()
    )
  ).rejects.toThrow('The gateway responded with status 307');
});
