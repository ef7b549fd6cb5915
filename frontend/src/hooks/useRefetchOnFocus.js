import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches the active queries under `root` when a tab, which stays mounted, is shown again. */
export const useRefetchOnFocus = (root) => {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({ queryKey: [root], type: 'active' }, { cancelRefetch: false });
    }, [queryClient, root]),
  );
};
