import { DAY_SEC } from '../time';

export const MAX_IMAGE_BYTES = 50 * 1024 ** 2;
export const MAX_IMAGE_MEGAPIXELS = 210;
export const MAX_SUBTITLE_BYTES = 20 * 1024 ** 2;
export const MAX_VIDEO_BYTES = 200 * 1024 ** 3;
export const MAX_VIDEO_SEC = DAY_SEC;

/** Where videos are uploaded, by the tus protocol. The metadata `filename` names the file. */
export const UPLOADS_PATH = '/api/editor/uploads';

/** An upload's id is the end of the address that tus gave it. */
export const uploadIdOf = (uploadUrl: string): string => uploadUrl.slice(uploadUrl.lastIndexOf('/') + 1);
