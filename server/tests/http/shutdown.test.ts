import { EventEmitter, once } from 'node:events';
import express from 'express';
import { expect, it } from 'vitest';
import { startHttpServer } from '../../src/httpServer.js';

it('finishes a request that is in progress when the server closes', async () => {
  const requests = new EventEmitter();
  const server = await startHttpServer(
    express().use((_request, response) => requests.emit('request', response)),
    0,
    '127.0.0.1'
  );
  const pendingResponse = fetch(`http://127.0.0.1:${server.port}`);
  const [serverResponse] = await once(requests, 'request');

  const closing = server.close();
  serverResponse.end('finished');
  await closing;

  expect(await (await pendingResponse).text()).toBe('finished');
});
