import { readFile } from 'node:fs/promises';

/** A file for `chooseFiles` or `dropFiles`: `{ path }` for one on disk, or else its content. */
export const named = async (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: content.path ? await readFile(content.path) : Buffer.from(content),
});

/** Presses a control, and answers the file picker that it opens. */
export async function chooseFiles(control, files) {
  const picker = control.page().waitForEvent('filechooser');
  await control.click();
  await (await picker).setFiles(files);
}

export async function dropFiles(target, files) {
  const encoded = files.map(({ name, buffer }) => [name, buffer.toString('base64')]);
  const dataTransfer = await target.page().evaluateHandle((pairs) => {
    const transfer = new DataTransfer();
    for (const [name, base64] of pairs) {
      transfer.items.add(new File([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], name));
    }
    return transfer;
  }, encoded);
  await target.dispatchEvent('drop', { dataTransfer });
}

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** The row of an episode or a trailer. */
export const videoRow = (page, name) => page.getByRole('group', { name, exact: true });
