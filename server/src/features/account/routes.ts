import { accountApi } from '@movietv/domain/account/api';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { updateUser } from '../auth/users';
import { countWaitingWork } from './waiting-work';

export const account: Feature = {
  routes(http, { db, settings }) {
    serve(http, accountApi.service, () => ({
      countries: settings.SIGN_IN_COUNTRIES,
      helpLine: settings.HELP_LINE ?? null,
      sentryDsn: settings.APP_SENTRY_DSN ?? null,
    }));

    serve(http, accountApi.setNickname, ({ viewer, body }) => updateUser(db, viewer.id, body));

    serve(http, accountApi.waitingWork, () => countWaitingWork(db));
  },
};
