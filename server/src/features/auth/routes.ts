import { authApi } from '@movietv/domain/auth/api';
import { RESEND_WAIT_SEC } from '@movietv/domain/auth/rules';
import { clientAddress } from '../../infra/http/admission';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { forgetOldCodes, requirePhone } from './codes';
import { sendCode } from './send-code';
import { endSessionByHash, endSessions } from './sessions';
import { loadAccount } from './users';
import { verifyCode } from './verify-code';

/** A browser's own cache holds the profile photo, and only the server can have it emptied. */
const CLEAR_CACHE = { 'clear-site-data': '"cache"' };

export const auth: Feature = {
  jobs: [forgetOldCodes],
  routes(http, services) {
    const { db, settings } = services;

    serve(http, authApi.sendCode, async ({ body, request }) => {
      const phone = requirePhone(body.phone, settings.SIGN_IN_COUNTRIES);
      await sendCode(services, { phone, language: body.language, clientAddress: clientAddress(request) });
      return { resendAfterSec: RESEND_WAIT_SEC };
    });

    serve(http, authApi.verifyCode, ({ body }) =>
      verifyCode(services, { ...body, phone: requirePhone(body.phone, settings.SIGN_IN_COUNTRIES) }),
    );

    serve(http, authApi.me, ({ viewer }) => loadAccount(db, viewer.id));

    serve(http, authApi.signOut, async ({ viewer, reply }) => {
      await endSessions(db, viewer.id, viewer.sessionId);
      reply.headers(CLEAR_CACHE);
    });

    serve(http, authApi.signOutLate, async ({ body, reply }) => {
      await endSessionByHash(db, Buffer.from(body.tokenHash, 'hex'));
      reply.headers(CLEAR_CACHE);
    });
  },
};
