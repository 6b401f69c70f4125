import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { testStorage } from '../../../../test/support/storage-contract';
import { diskStorage } from './disk-storage';

testStorage(async () => {
  const root = await mkdtemp(join(tmpdir(), 'movietv-storage-'));
  onTestFinished(() => rm(root, { recursive: true }));
  return diskStorage(root);
});
