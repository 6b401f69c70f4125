import { createCipheriv, createDecipheriv } from 'node:crypto';

/** AES key wrap (RFC 5649). It seals the same key the same way, so one that comes twice is still recognised. */
const WRAP = 'id-aes256-wrap-pad';
const WRAP_IV = Buffer.from('a65959a6', 'hex');

export function wrap(under: Buffer, key: Buffer): Buffer {
  const cipher = createCipheriv(WRAP, under, WRAP_IV);
  return Buffer.concat([cipher.update(key), cipher.final()]);
}

export function unwrap(under: Buffer, wrapped: Buffer): Buffer {
  const decipher = createDecipheriv(WRAP, under, WRAP_IV);
  return Buffer.concat([decipher.update(wrapped), decipher.final()]);
}
