import type { PickedFile } from './picked-file';

export interface DropListeners {
  onHover: (hovering: boolean) => void;
  onFiles: (files: PickedFile[]) => void;
}

/** Lets files be dropped on a view, until the function that it returns is called. Only a browser has it. */
export const acceptDrops: ((view: unknown, listeners: DropListeners) => () => void) | undefined = undefined;
