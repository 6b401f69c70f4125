import { formatPhone } from '@movietv/domain/auth/rules';
import { DEMO_EDITOR } from './demo/accounts';
import type { DevEnvironment, DevOptions } from './environment';

const quoted = (value: string): string => `'${value.replaceAll("'", `'\\''`)}'`;

export function welcome({ settings, appUrl }: DevEnvironment, { apiOnly, lan }: DevOptions): string {
  const { PUBLIC_URL, DATABASE_URL, MEDIA_DIR } = settings;
  const lines = [
    !apiOnly && `App           ${appUrl.origin}`,
    !apiOnly && lan && `Phone         point a development build at ${appUrl.host}`,
    `Server        ${PUBLIC_URL}`,
    `Dev page      ${PUBLIC_URL}/dev`,
    `Demo editor   ${formatPhone(DEMO_EDITOR.phone)}  (sign-in codes appear here and on the dev page)`,
    `Admin         DATABASE_URL=${quoted(DATABASE_URL)} MEDIA_DIR=${quoted(MEDIA_DIR)} npm run admin -- grant-editor 010-1234-5678`,
  ];
  return `\nMovieTV is running. Ctrl-C stops it.\n\n${lines.filter(Boolean).join('\n')}\n`;
}
