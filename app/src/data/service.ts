import { accountApi } from '@movietv/domain/account/api';
import { DEFAULT_COUNTRIES } from '@movietv/domain/auth/rules';
import type { Answer } from '@movietv/domain/endpoint';
import { useEffect, useState } from 'react';
import { stored } from '@/platform/device-storage';
import { useEndpoint } from './queries';

type Service = Answer<typeof accountApi.service>;

const storedService = stored('service', accountApi.service.output);

/** Kept on the device, because the help line is needed most when the server cannot be reached. */
export function useService(): Service {
  const { data } = useEndpoint(accountApi.service, {});
  const [kept, setKept] = useState<Service>();
  useEffect(() => {
    void (data ? storedService.save(data) : storedService.load().then(setKept));
  }, [data]);
  return data ?? kept ?? { countries: DEFAULT_COUNTRIES, helpLine: null };
}
