import type { RequestListener } from 'node:http';
import express from 'express';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startHttpServer } from '../src/httpServer.js';
import { createFileStorage } from '../src/integrations/fileStorage.js';

// The SDK warns on Node 20 that its later versions need Node 22.
vi.stubEnv('AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED', 'true');

async function createS3Storage(listener: RequestListener, timeoutMs = 4000) {
  const server = await startHttpServer(express().use(listener), 0, '127.0.0.1');
  onTestFinished(server.close);
  return createFileStorage({
    driver: 's3',
    endpoint: `http://127.0.0.1:${server.port}`,
    region: 'ap-south-1',
    bucket: 'chaabi',
    credentials: { accessKeyId: 'test-key', secretAccessKey: 'test-secret' },
    timeoutMs,
  });
}

function createErrorListener(status: number, code: string): RequestListener {
  return (_request, response) =>
    response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
}

it('reads a missing object as undefined', async () => {
  const storage = await createS3Storage(createErrorListener(404, 'NoSuchKey'));

  expect(await storage.readFile('agreements/1.pdf')).toBeUndefined();
});

it('rejects a read from a missing bucket', async () => {
  const storage = await createS3Storage(createErrorListener(404, 'NoSuchBucket'));

  await expect(storage.readFile('agreements/1.pdf')).rejects.toHaveProperty('name', 'NoSuchBucket');
});

it("rejects a refused write with the service's reason", async () => {
  const storage = await createS3Storage(createErrorListener(403, 'InvalidAccessKeyId'));

  const write = storage.writeFile('agreements/1.pdf', Buffer.from('%PDF'));

  await expect(write).rejects.toHaveProperty('name', 'InvalidAccessKeyId');
});

it('rejects a deletion that the service refuses', async () => {
  const responsesByMethod: Record<string, [status: number, body: string]> = {
    GET: [
      200,
      '<ListBucketResult><Contents><Key>photos/1/card.webp</Key></Contents></ListBucketResult>',
    ],
    POST: [200, '<DeleteResult><Error><Code>AccessDenied</Code></Error></DeleteResult>'],
    DELETE: [403, '<Error><Code>AccessDenied</Code></Error>'],
  };
  const storage = await createS3Storage(({ method = '' }, response) => {
    const [status, body] = responsesByMethod[method];
    response.writeHead(status).end(body);
  });

  await expect(storage.deleteDirectory('photos/1')).rejects.toHaveProperty('name', 'AccessDenied');
});

it('times out when the service does not respond', async () => {
  const storage = await createS3Storage(() => undefined, 50);

  await expect(storage.readFile('agreements/1.pdf')).rejects.toHaveProperty('name', 'TimeoutError');
});
