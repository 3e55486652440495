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
  const { endpoint, region, bucket, credentials } = config;
  return new Disk(
    new S3Driver({
      endpoint,
      region,
      bucket,
      credentials,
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

export async function createFileStorage(config: StorageConfig): Promise<FileStorage> {
  const disk = await openDisk(config);
  return {
    writeFile: (path, content) =>
      config.driver === 'disk'
        ? writeAndRename(disk, config.directory, path, content)
        : disk.put(path, content),
    readFile: async (path) =>
      (await disk.exists(path)) ? Buffer.from(await disk.getBytes(path)) : undefined,
    deleteDirectory: (path) => disk.deleteAll(path),
  };
}
