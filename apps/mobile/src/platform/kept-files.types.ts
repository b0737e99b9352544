/** The app's own copies of photos and documents, by relative name. */
export interface KeptFiles {
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Undefined for a file that is gone. */
  size(name: string): Promise<number | undefined>;
  read(name: string): Promise<Uint8Array<ArrayBuffer>>;
  remove(name: string): Promise<void>;
  /** The file as a part of a form, for XMLHttpRequest. */
  formPart(name: string, type: string): Promise<Blob>;
  /** The bytes behind an address that a picker gave. */
  readPicked(uri: string): Promise<Uint8Array<ArrayBuffer>>;
}
