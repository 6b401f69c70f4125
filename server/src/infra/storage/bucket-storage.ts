import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { paginateListObjectsV2 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { undefinedIfAbsent, type Bucket } from './bucket';
import { checkedKey, type ByteRange, type Storage } from './storage';

export function bucketStorage({ name, client }: Bucket): Storage {
  const objectAt = (key: string): { Bucket: string; Key: string } => ({ Bucket: name, Key: checkedKey(key) });

  async function get(key: string, range?: ByteRange): Promise<{ body: Readable; size: number } | undefined> {
    const found = await client
      .getObject({ ...objectAt(key), Range: range && `bytes=${range.start}-${range.end}` })
      .catch(undefinedIfAbsent);
    return found && { body: found.Body as Readable, size: Number(found.ContentLength) };
  }

  return {
    async put(key, content) {
      await new Upload({ client, params: { ...objectAt(key), Body: content } }).done();
    },
    async read(key) {
      const found = await get(key);
      return found && buffer(found.body);
    },
    async readInto(key, allocate) {
      const found = await get(key);
      const memory = found && allocate(found.size);
      if (memory) {
        let filled = 0;
        for await (const chunk of found.body as AsyncIterable<Buffer>) filled += chunk.copy(memory, filled);
      } else {
        found?.body.destroy();
      }
      return found?.size;
    },
    stream: async (key, range) => (await get(key, range))?.body,
    async remove(prefix) {
      const folder = { Bucket: name, Prefix: `${checkedKey(prefix)}/` };
      for await (const { Contents = [] } of paginateListObjectsV2({ client, pageSize: 1000 }, folder)) {
        if (Contents.length === 0) continue;
        const Delete = { Objects: Contents.map(({ Key }) => ({ Key })), Quiet: true };
        // It answers 200 even when it keeps some of the objects.
        const [kept] = (await client.deleteObjects({ Bucket: name, Delete })).Errors ?? [];
        if (kept) throw new Error(`${kept.Key} could not be removed: ${kept.Message}`);
      }
      await client.deleteObject(objectAt(prefix));
    },
  };
}
