/** A file that a use case returns for download. */
export interface FileContent {
  content: Buffer;
  /** The name to save it under. Without one, the client displays the file inline. */
  fileName?: string;
}
