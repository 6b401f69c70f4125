import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { Headers } from './probe';

const LOOKED_AT_BYTES = 1024 ** 2;

/** The File Properties Object of an ASF header, and the offsets of its fields. */
const ASF_PROPERTIES = { id: Buffer.from('a1dcab8c47a9cf118ee400c00c205365', 'hex'), size: 40, flags: 88 };
const ASF_BROADCAST = 0x1;

const TS_SYNC = 0x47;
const TS_PACKETS_CHECKED = 10;
/** Plain, with a camcorder's time code before each sync byte, and with a tuner's error correction. */
const TS_PACKETS = [
  { size: 188, lead: 0 },
  { size: 192, lead: 4 },
  { size: 204, lead: 0 },
];

const PS_START = Buffer.of(0, 0, 1);
const PS_PACK = Buffer.of(0, 0, 1, 0xba);
const PS_END = 0xb9;

/** Whether a file's own bytes show a cut that ffmpeg passes over in silence. */
export async function missesBytes(path: string, { format_name, size }: Headers['format']): Promise<boolean> {
  const read = (start: number): Promise<Buffer> =>
    buffer(createReadStream(path, { start, end: start + LOOKED_AT_BYTES }));
  const tailStart = Math.max(0, size - LOOKED_AT_BYTES);
  switch (format_name) {
    case 'asf':
      return size < statedAsfSize(await read(0)) * 0.99;
    case 'mpegts':
      return endsInsideTsPacket(await read(tailStart));
    case 'mpeg':
      return endsInsidePsPacket(await read(tailStart));
    default:
      return false;
  }
}

function statedAsfSize(header: Buffer): number {
  const at = header.indexOf(ASF_PROPERTIES.id);
  const flags = header[at + ASF_PROPERTIES.flags];
  if (at < 0 || flags === undefined || flags & ASF_BROADCAST) return 0;
  return Number(header.readBigUInt64LE(at + ASF_PROPERTIES.size));
}

/** The file's size would not tell, because a recording may begin in the middle of a packet. */
function endsInsideTsPacket(tail: Buffer): boolean {
  return TS_PACKETS.some(({ size, lead }) => {
    const syncsAt = (offset: number): boolean =>
      Array.from({ length: TS_PACKETS_CHECKED }, (_, back) => tail.at(offset - size * (back + 1))).every(
        (byte) => byte === TS_SYNC,
      );
    return !syncsAt(lead) && Array.from({ length: size }).some((_, offset) => syncsAt(offset));
  });
}

/** Follows the lengths that the packets of the last pack state. */
function endsInsidePsPacket(tail: Buffer): boolean {
  const byte = (at: number): number => tail[at] ?? 0;
  let at = tail.lastIndexOf(PS_PACK);
  if (at < 0) return false;
  const isMpeg2 = byte(at + 4) >> 6 === 1;
  at += isMpeg2 ? 14 + (byte(at + 13) & 0b111) : 12;
  while (tail.subarray(at, at + 3).equals(PS_START) && byte(at + 3) !== PS_END)
    at += 6 + byte(at + 4) * 256 + byte(at + 5);
  return at > tail.length;
}
