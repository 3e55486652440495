const UPLOAD_TIMEOUT_MS = 120_000;

export interface PhotoUpload {
  id: string;
  /** From `PhotoFiles.createFormPart`. */
  formPart: Blob;
}

/** The `callApi` options that upload `photo`. */
export function toUploadRequest(photo: PhotoUpload): { body: FormData; timeout: number } {
  const body = new FormData();
  body.append('id', photo.id);
  body.append('photo', photo.formPart);
  return { body, timeout: UPLOAD_TIMEOUT_MS };
}
