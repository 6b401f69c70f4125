import { parseScrubbed } from '@movietv/domain/scrub';
import type { ErrorReporter } from './log';

const FLUSH_MS = 2000;

export interface Monitoring {
  report: ErrorReporter;
  close(): Promise<unknown>;
}

export async function startMonitoring(dsn: string): Promise<Monitoring> {
  const Sentry = await import('@sentry/node');
  // The default integrations would add request bodies, headers and console lines.
  Sentry.initWithoutDefaultIntegrations({
    dsn,
    integrations: [Sentry.linkedErrorsIntegration(), Sentry.onUncaughtExceptionIntegration()],
    beforeSend: (event) => parseScrubbed(JSON.stringify(event)),
  });
  return { report: Sentry.captureException, close: () => Sentry.close(FLUSH_MS) };
}
