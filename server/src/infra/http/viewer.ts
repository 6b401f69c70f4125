import type { Role } from '@movietv/domain/endpoint';
import { ApiError } from '@movietv/domain/errors';

/** Who is calling. */
export interface Viewer {
  id: string;
  sessionId: string;
  role: 'viewer' | 'editor';
  nickname: string | null;
  hasMembership: boolean;
  deletionPending: boolean;
}

export const bearerToken = (authorization: string | undefined): string | undefined =>
  /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];

export function requireRole(viewer: Viewer | null | undefined, role: Exclude<Role, 'anyone'>): Viewer {
  if (!viewer) throw new ApiError('sign_in_required');
  if (role !== 'account' && viewer.deletionPending) throw new ApiError('deletion_pending');
  if (role === 'editor' && viewer.role !== 'editor') throw new ApiError('forbidden');
  return viewer;
}
