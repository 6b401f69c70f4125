import { open } from 'node:fs/promises';
import { ApiError } from '@movietv/domain/errors';

const BOX_HEADER_BYTES = 8;

/**
 * The size of an MP4 file that ffmpeg wrote, which must end with a whole box of this type.
 * On a full disk its HLS muxer leaves files short, logs nothing and exits with 0.
 */
export async function wholeFileSize(path: string, lastBox: 'moov' | 'mdat'): Promise<number> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const header = Buffer.alloc(BOX_HEADER_BYTES);
    let position = 0;
    while (position < size) {
      await file.read({ buffer: header, position });
      position += Math.max(BOX_HEADER_BYTES, header.readUInt32BE());
    }
    if (position > size || header.toString('latin1', 4) !== lastBox) throw new ApiError('video_disk_full');
    return size;
  } finally {
    await file.close();
  }
}
