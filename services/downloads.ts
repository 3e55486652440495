import type { DownloadedFile } from '../types/files';
import { httpClient } from './httpClient';

export interface DownloadRequest extends Omit<DownloadedFile, 'content'> {
  /** An API path, with its parameters and query filled in. */
  path: string;
}

/** A refusal has a JSON body, which arrives as bytes because the request asks for a file. */
function parseErrorBody(body: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

export async function downloadFile({
  path,
  fileName,
  mimeType,
}: DownloadRequest): Promise<DownloadedFile> {
  const response = await httpClient.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    transformResponse: (body: ArrayBuffer, _headers, status) =>
      status === 200 ? body : parseErrorBody(body),
  });
  return { fileName, mimeType, content: new Uint8Array(response.data) };
}
