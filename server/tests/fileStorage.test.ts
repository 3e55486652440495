import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createFileStorage, type FileStorage } from '../src/integrations/fileStorage.js';

async function createDiskStorage() {
  const directory = await mkdtemp(join(tmpdir(), 'chaabi-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return createFileStorage({ driver: 'disk', directory });
}

async function waitForFile(storage: FileStorage, path: string): Promise<Buffer> {
  return (await storage.readFile(path)) ?? waitForFile(storage, path);
}

it('reads a missing file as undefined', async () => {
  const storage = await createDiskStorage();

  expect(await storage.readFile('agreements/missing.pdf')).toBeUndefined();
});

it('never reads part of a file that is being written', async () => {
  const storage = await createDiskStorage();

  const [content] = await Promise.all([
    waitForFile(storage, 'agreements/large.pdf'),
    storage.writeFile('agreements/large.pdf', Buffer.alloc(20_000_000)),
  ]);

  expect(content.length).toBe(20_000_000);
});

it('reads back exactly the content of a small file', async () => {
  const storage = await createDiskStorage();

  await storage.writeFile('agreements/small.pdf', Buffer.from('%PDF'));

  expect(await storage.readFile('agreements/small.pdf')).toEqual(Buffer.from('%PDF'));
});
