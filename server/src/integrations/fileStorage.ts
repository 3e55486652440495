import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

export type StorageConfig =
  | { driver: 'disk'; directory: string }
  | {
      driver: 's3';
      endpoint: string;
      region: string;
      bucket: string;
      credentials: { accessKeyId: string; secretAccessKey: string };
      /** The longest wait for a connection or for data, in each of the SDK's 3 attempts. */
      timeoutMs: number;
    };

/** Every file is private. The server checks access and sends the content itself. */
export interface FileStorage {
  /** The file appears whole or not at all, also if the process ends during the write. */
  writeFile(path: string, content: Buffer): Promise<void>;
  /** Resolves to undefined if no file has this `path`. */
  readFile(path: string): Promise<Buffer | undefined>;
  deleteDirectory(path: string): Promise<void>;
}

async function openDisk(config: StorageConfig): Promise<Disk> {
  if (config.driver === 'disk') {
    return new Disk(new FSDriver({ location: config.directory, visibility: 'private' }));
  }
  // Imported on demand: the AWS SDK adds start-up time and memory that disk storage does not need.
  const { S3Driver } = await import('flydrive/drivers/s3');
  const { endpoint, region, bucket, credentials, timeoutMs } = config;
  return new Disk(
    new S3Driver({
      endpoint,
      region,
      bucket,
      credentials,
      requestHandler: { connectionTimeout: timeoutMs, socketTimeout: timeoutMs },
      forcePathStyle: true,
      supportsACL: false,
      visibility: 'private',
    })
  );
}

/** flydrive writes a local file in place, and its `move` is a copy. An S3 upload is atomic already. */
async function writeAndRename(
  disk: Disk,
  directory: string,
  path: string,
  content: Buffer
): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  try {
    await disk.put(temporaryPath, content);
    await rename(join(directory, temporaryPath), join(directory, path));
  } catch (error) {
    await disk.delete(temporaryPath);
    throw error;
  }
}

/** On S3, flydrive's `deleteAll` resolves even if the service refuses to delete the objects. */
async function deleteEachObject(disk: Disk, prefix: string): Promise<void> {
  const { objects } = await disk.listAll(prefix, { recursive: true });
  for (const object of objects) {
    if (object.isFile) await disk.delete(object.key);
  }
}

/** flydrive's message names only the path. The reason, such as a wrong key, is in its `cause`. */
function throwCause(error: Error): never {
  throw error.cause ?? error;
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT' && error.name !== 'NoSuchKey') throw error;
}

export async function createFileStorage(config: StorageConfig): Promise<FileStorage> {
  const disk = await openDisk(config);
  const putFile = (path: string, content: Buffer): Promise<void> =>
    config.driver === 'disk'
      ? writeAndRename(disk, config.directory, path, content)
      : disk.put(path, content);
  const deleteFiles = (path: string): Promise<void> =>
    config.driver === 'disk' ? disk.deleteAll(path) : deleteEachObject(disk, path);

  return {
    writeFile: (path, content) => putFile(path, content).catch(throwCause),
    readFile: (path) =>
      disk
        .getBytes(path)
        .then((bytes) => Buffer.from(bytes), throwCause)
        .catch(ignoreMissingFile),
    deleteDirectory: (path) => deleteFiles(path).catch(throwCause),
  };
}
