import { readFile } from 'node:fs/promises';
import type { Connection } from '@movietv/domain/client';
import { uploadIdOf, UPLOADS_PATH } from '@movietv/domain/media/rules';
import { withFootage, type Footage } from './footage';

/** Uploads a small file in one tus request, and gives the upload's id. */
export async function uploadBytes(
  { origin, token }: Connection,
  body: Buffer,
  fileName: string,
): Promise<string> {
  const response = await fetch(origin + UPLOADS_PATH, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'tus-resumable': '1.0.0',
      'upload-length': String(body.length),
      'upload-metadata': `filename ${Buffer.from(fileName).toString('base64')}`,
      'content-type': 'application/offset+octet-stream',
    },
    body,
  });
  if (!response.ok) throw new Error(`The upload was refused: ${await response.text()}`);
  return uploadIdOf(response.headers.get('location') ?? '');
}

export function uploadFootage(editor: Connection, footage: Footage): Promise<string> {
  return withFootage(footage, async (file) =>
    uploadBytes(editor, await readFile(file), `${footage.art.seed}.mp4`),
  );
}
