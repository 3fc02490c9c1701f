import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@tsuyanote/shared';

import { useServices } from './services';

/** The current time, refreshed every minute and on foreground. */
export function useNow(): number {
  const { now } = useServices();
  return useQuery({
    queryKey: ['now'],
    queryFn: now,
    initialData: now,
    refetchOnMount: false,
    refetchOnWindowFocus: 'always',
    refetchInterval: () => MINUTE_MS - (now() % MINUTE_MS),
  }).data;
}
