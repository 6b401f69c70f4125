import { ApiError, errorBody } from '@movietv/domain/errors';
import { uploadIdOf, UPLOADS_PATH } from '@movietv/domain/media/rules';
import { Platform } from 'react-native';
import { Upload, type DetailedError, type HttpRequest } from 'tus-js-client';
import { z } from 'zod';
import { storedForAccount } from '@/data/account-storage';
import { useSession } from '@/data/session';
import type { PickedFile } from '@/platform/picked-file';
import { serverUrl } from '@/platform/server-address';

/** A browser streams from the disk. A phone holds each chunk in memory. */
const CHUNK_BYTES = (Platform.OS === 'web' ? 64 : 4) * 2 ** 20;

const PHONE_REQUEST_MS = 60_000;

interface Sending {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (sent: number) => void;
  /** Tells the server what the finished upload is for. */
  attach: (uploadId: string) => Promise<unknown>;
}

/** Until it is attached, the same file goes on from where it stopped, even after the app was closed. */
export async function sendFile(file: PickedFile, { signal, onProgress, attach }: Sending): Promise<void> {
  const session = useSession.getState();
  if (!session) throw new ApiError('sign_in_required');
  const fingerprint = `upload/${file.name}/${file.size}/${file.lastModified}`;
  const address = storedForAccount(session.user.id, fingerprint, z.string().nullable());
  const uploadUrl = await address.load();
  if (signal.aborted) return;

  const url = await new Promise<string | null>((resolve, reject) => {
    // tus hands its first argument only to the reader below, which has the file already.
    const upload = new Upload(new Blob(), {
      endpoint: serverUrl(UPLOADS_PATH),
      uploadUrl,
      headers: { authorization: `Bearer ${session.token}` },
      metadata: { filename: file.name },
      chunkSize: CHUNK_BYTES,
      storeFingerprintForResuming: false,
      fileReader: readerOf(file),
      onUploadUrlAvailable: () => void address.save(upload.url),
      onBeforeRequest: limitTime,
      onAfterResponse(request, response) {
        // tus would take a restarting server for one that has lost the upload, and start from nothing.
        if (request.getMethod() === 'HEAD' && response.getStatus() >= 500) throw new ApiError('unreachable');
      },
      onProgress: (sent, total) => onProgress(total && sent / total),
      onSuccess: () => resolve(upload.url),
      onError: (error) => reject(refusalOf(error)),
    });
    signal.addEventListener('abort', () => {
      // If the server cannot be told, it removes the abandoned upload by itself.
      upload.abort(true).catch(() => undefined);
      resolve(null);
    });
    upload.start();
  });
  if (url) await attach(uploadIdOf(url));
  await address.remove();
}

/** Android would wait for ever on a silent connection. iOS gives up, but by an event that tus does not hear. */
function limitTime(request: HttpRequest): void {
  if (Platform.OS === 'web') return;
  const xhr = request.getUnderlyingObject() as XMLHttpRequest;
  xhr.timeout = PHONE_REQUEST_MS;
  xhr.ontimeout = (event) => void xhr.onerror?.(event);
}

const readerOf = (file: PickedFile): Upload['options']['fileReader'] => ({
  openFile: () =>
    Promise.resolve({
      size: file.size,
      // `done` is for sources of unknown size.
      slice: async (start, end) => ({ value: await file.read(start, end), done: false }),
      close() {},
    }),
});

function refusalOf(cause: Error & Partial<DetailedError>): ApiError {
  const response = cause.originalResponse;
  if (response?.getStatus() === 413) return new ApiError('too_large');
  try {
    const { code, details } = errorBody.parse(JSON.parse(response?.getBody() ?? ''));
    return new ApiError(code, details);
  } catch {
    return new ApiError('unreachable', {}, { cause });
  }
}
