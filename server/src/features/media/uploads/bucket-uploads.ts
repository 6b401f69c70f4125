import type { Readable } from 'node:stream';
import { S3Store } from '@tus/s3-store';
import { ERRORS, type Upload } from '@tus/server';
import { undefinedIfAbsent, type Bucket } from '../../../infra/storage/bucket';

/** tus's S3 store, made safe against a bucket that fails and a process that dies halfway. */
export class BucketUploads extends S3Store {
  constructor({ name, clientConfig }: Bucket) {
    // The offset is the sum of the stored parts, so a part must never overtake one that then fails.
    super({ s3ClientConfig: { ...clientConfig, bucket: name }, maxConcurrentPartUploads: 1 });
  }

  override async getUpload(id: string): Promise<Upload> {
    // S3Store takes any failure here for a missing upload, on which the app would start again from nothing.
    const metadata = await this.getMetadata(id).catch(undefinedIfAbsent);
    if (!metadata) throw Object.assign(new Error(`There is no upload ${id}.`), ERRORS.FILE_NOT_FOUND);
    if (!(await this.isJoined(id))) return super.getUpload(id);
    return Object.assign(metadata.file, { offset: metadata.file.size });
  }

  /** The parts are still apart if the process that stored the last one died before it joined them. */
  override async read(id: string): Promise<Readable> {
    if (!(await this.isJoined(id))) {
      await this.finishMultipartUpload(await this.getMetadata(id), await this.retrieveParts(id));
    }
    return super.read(id);
  }

  /** S3Store gives up on a finished upload, because it finds no parts to abort. */
  override async remove(id: string): Promise<void> {
    const { client, bucket: Bucket } = this;
    const { 'upload-id': UploadId } = await this.getMetadata(id);
    await client.abortMultipartUpload({ Bucket, Key: id, UploadId }).catch(undefinedIfAbsent);
    for (const Key of [id, this.partKey(id, true), this.infoKey(id)])
      await client.deleteObject({ Bucket, Key });
  }

  /** S3Store tells this from a refusal to list the parts, but SeaweedFS answers with an empty list. */
  private async isJoined(id: string): Promise<boolean> {
    return Boolean(await this.client.headObject({ Bucket: this.bucket, Key: id }).catch(undefinedIfAbsent));
  }
}
