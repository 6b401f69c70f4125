import { setImmediate as yieldTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { ApiError } from '@movietv/domain/errors';
import { MAX_GUIDE_BYTES } from '@movietv/domain/live/rules';
import { getEncoding } from 'encoding-sniffer';
import iconv from 'iconv-lite';

const GZIP_MAGIC = Buffer.of(0x1f, 0x8b);
const PIECE_BYTES = 256 * 1024;

/** A guide's text in pieces, with a pause after each, so that a large one holds up no viewer's request. */
export async function* guideText(file: Buffer): AsyncGenerator<string> {
  const bytes = file.subarray(0, 2).equals(GZIP_MAGIC) ? await unpack(file) : file;
  const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8' });
  if (!iconv.encodingExists(encoding)) throw new ApiError('guide_encoding');
  const decoder = iconv.getDecoder(encoding);
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield decoder.write(bytes.subarray(start, start + PIECE_BYTES));
    await yieldTurn();
  }
}

function unpack(file: Buffer): Promise<Buffer> {
  return promisify(gunzip)(file, { maxOutputLength: MAX_GUIDE_BYTES }).catch((error: unknown) => {
    throw new ApiError(error instanceof RangeError ? 'too_large' : 'guide_cut_short');
  });
}
