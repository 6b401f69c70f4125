import { accountApi } from '@movietv/domain/account/api';
import { DEFAULT_COUNTRIES } from '@movietv/domain/auth/rules';
import type { Answer } from '@movietv/domain/endpoint';
import { create } from 'zustand';
import { stored } from '@/platform/device-storage';
import { startMonitoring } from '@/platform/monitoring';
import { useOnline } from '@/platform/network';
import { call } from './call';

const storedService = stored('service', accountApi.service.output);

/** The operator's settings for the app. */
export const useService = create<Answer<typeof accountApi.service>>(() => ({
  countries: DEFAULT_COUNTRIES,
  helpLine: null,
  sentryDsn: null,
}));

useService.subscribe(({ sentryDsn }) => sentryDsn && startMonitoring(sentryDsn));
useOnline.subscribe((online) => online && void refreshService());

/** They are kept on the device, because the help line is needed most when the server cannot be reached. */
export async function restoreService(): Promise<void> {
  useService.setState((await storedService.load()) ?? {});
  void refreshService();
}

async function refreshService(): Promise<void> {
  const service = await call(accountApi.service).catch(() => undefined);
  if (!service) return;
  useService.setState(service);
  await storedService.save(service);
}
