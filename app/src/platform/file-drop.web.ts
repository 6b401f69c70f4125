import type { DropListeners } from './file-drop';
import { fromBrowser } from './picked-file';

export function acceptDrops(view: HTMLElement, { onHover, onFiles }: DropListeners): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  // On the window, so that a file that misses the view is not opened in place of the app.
  window.addEventListener('dragover', keepFromBrowser, { signal });
  window.addEventListener('drop', keepFromBrowser, { signal });
  view.addEventListener('dragover', () => onHover(true), { signal });
  view.addEventListener('dragleave', () => onHover(false), { signal });
  view.addEventListener('drop', (event) => void take(event), { signal });

  async function take({ dataTransfer }: DragEvent): Promise<void> {
    onHover(false);
    const files = (await Promise.all(Array.from(dataTransfer?.items ?? [], filesOfItem))).flat();
    if (files.length > 0) onFiles(files.map(fromBrowser));
  }
  return () => listening.abort();
}

function keepFromBrowser(event: DragEvent): void {
  if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
}

async function filesOfItem(item: DataTransferItem): Promise<File[]> {
  const entry = item.webkitGetAsEntry();
  if (entry?.isDirectory) return filesUnder(entry);
  const file = item.getAsFile();
  return file ? [file] : [];
}

async function filesUnder(entry: FileSystemEntry): Promise<File[]> {
  if (entry.isFile)
    return [await new Promise<File>((...settle) => (entry as FileSystemFileEntry).file(...settle))];
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const files: File[] = [];
  // A folder is listed in batches, of which the last is empty.
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((...settle) => reader.readEntries(...settle));
    if (batch.length === 0) return files;
    files.push(...(await Promise.all(batch.map(filesUnder))).flat());
  }
}
