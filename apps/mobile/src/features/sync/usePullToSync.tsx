import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useLocalStore } from '../../providers/localStore';
import { useAction } from '../../providers/useAction';
import { colors } from '../../theme';

export function usePullToSync(): ReactElement<RefreshControlProps> {
  const sync = useAction(useLocalStore().syncNow);
  return (
    <RefreshControl
      refreshing={sync.busy}
      onRefresh={sync.run}
      tintColor={colors.wine}
      colors={[colors.wine]}
    />
  );
}
