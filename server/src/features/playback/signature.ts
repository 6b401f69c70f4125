import { createHmac, timingSafeEqual } from 'node:crypto';

const ID_LENGTH = 36;
/** 132 bits. */
const MAC_LENGTH = 22;

/** Names a playback, and is good for one encode only. */
function sign(secret: string, playbackId: string, encode: string): string {
  const mac = createHmac('sha256', secret).update(`play/${playbackId}/${encode}`).digest('base64url');
  return playbackId + mac.slice(0, MAC_LENGTH);
}

/** Playlists name their files relative to this folder, so every file inherits the signature. */
export const signedFolder = (secret: string, playbackId: string, encode: string): string =>
  `/play/${sign(secret, playbackId, encode)}/${encode}`;

/** The id of the playback, if we made this signature for this encode. */
export function readSignature(secret: string, signature: string, encode: string): string | undefined {
  const playbackId = signature.slice(0, ID_LENGTH);
  const [given, expected] = [Buffer.from(signature), Buffer.from(sign(secret, playbackId, encode))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? playbackId : undefined;
}
