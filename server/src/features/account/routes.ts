import { accountApi } from '@movietv/domain/account/api';
import { deletionApi } from '@movietv/domain/account/deletion-api';
import { notFound } from '@movietv/domain/errors';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { endSessions } from '../auth/sessions';
import { loadAccount, updateUser } from '../auth/users';
import { attachImage } from '../media/images';
import { completeDeletion, completeOverdueDeletions, requestDeletion, withdrawDeletion } from './deletion';
import { listDeletionRequests } from './deletion-list';
import { replacePhoto } from './photo';
import { countWaitingWork } from './waiting-work';

export const account: Feature = {
  jobs: [completeOverdueDeletions],
  routes(http, services) {
    const { db, clock, settings } = services;

    serve(http, accountApi.service, () => ({
      countries: settings.SIGN_IN_COUNTRIES,
      helpLine: settings.HELP_LINE ?? null,
      sentryDsn: settings.APP_SENTRY_DSN ?? null,
    }));

    serve(http, accountApi.setNickname, ({ viewer, body }) => updateUser(db, viewer.id, body));
    serve(http, accountApi.setPhoto, ({ viewer, file }) =>
      attachImage(services, file, (transaction, key) => replacePhoto(transaction, viewer.id, key)),
    );
    serve(http, accountApi.removePhoto, ({ viewer }) =>
      db.transaction().execute((transaction) => replacePhoto(transaction, viewer.id, null)),
    );

    serve(http, accountApi.devices, async ({ viewer }) => {
      const sessions = await db
        .selectFrom('sessions')
        .where('userId', '=', viewer.id)
        .select(['id', 'device as name', 'lastSeenAt'])
        .orderBy('lastSeenAt', 'desc')
        .execute();
      return sessions.map((session) => ({ ...session, current: session.id === viewer.sessionId }));
    });
    serve(http, accountApi.signOutDevice, async ({ viewer, params }) => {
      if ((await endSessions(db, viewer.id, params.id)) === 0) throw notFound();
    });

    serve(http, deletionApi.request, ({ viewer }) => requestDeletion(db, viewer.id, clock.now()));
    serve(http, deletionApi.withdraw, async ({ viewer }) => {
      await withdrawDeletion(db, viewer.id);
      return loadAccount(db, viewer.id);
    });
    serve(http, deletionApi.list, ({ query }) => listDeletionRequests(services, query));
    serve(http, deletionApi.complete, async ({ params }) => {
      if (!(await completeDeletion(db, params.id))) throw notFound();
    });

    serve(http, accountApi.waitingWork, () => countWaitingWork(db));
  },
};
