import { expect, test } from 'vitest';
import { bucketAddress } from './bucket-address';

test.for([
  ['s3://movietv', { name: 'movietv' }],
  [' S3://movietv.media/ ', { name: 'movietv.media' }],
  ['https://s3.example/movietv', { name: 'movietv', endpoint: 'https://s3.example' }],
  ['http://127.0.0.1:8333/movie-tv/', { name: 'movie-tv', endpoint: 'http://127.0.0.1:8333' }],
  ['movietv', undefined],
  ['https://movietv.s3.example', undefined],
  ['s3://movietv/media', undefined],
  ['https://key:secret@s3.example/movietv', undefined],
])('%j is read as %j', ([text, address]) => {
  expect(bucketAddress.safeParse(text).data).toEqual(address);
});
