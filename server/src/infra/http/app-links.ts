import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../settings';

/** The bundle identifier and the package name in app.json. */
const APP_ID = 'kr.movietv.app';

const hidden = { schema: { hide: true } };

/** The files that iOS and Android read before they let a shared title link open the app. */
export function serveAppLinks(http: FastifyInstance, { APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Settings): void {
  if (APPLE_TEAM_ID) {
    http.get('/.well-known/apple-app-site-association', hidden, () => ({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/title/*' }] }] },
    }));
  }
  if (ANDROID_CERT_SHA256) {
    http.get('/.well-known/assetlinks.json', hidden, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
}
