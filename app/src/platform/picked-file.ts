/** A file that someone chose or dropped. None of it is in memory until it is read. */
export interface PickedFile {
  name: string;
  size: number;
  lastModified: number;
  /** A range of its bytes, by default all, as the body of a request. */
  read(start?: number, end?: number): Promise<Blob | Uint8Array<ArrayBuffer>>;
}

export const fromBrowser = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  lastModified: file.lastModified,
  read: (start, end) => Promise.resolve(file.slice(start, end)),
});
