import { isApiError } from '@movietv/domain/errors';
import { DAY_SEC } from '@movietv/domain/time';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useOnline } from '@/platform/network';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: DAY_SEC * 1000,
      retry: (failures, error) => failures < 2 && isApiError(error, 'unreachable', 'server_error'),
    },
    // A save made offline fails at once and says so, instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
});

useOnline.subscribe((online) => onlineManager.setOnline(online));
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
