import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { listMyClasses } from '../api/attendance';

const SECTION_ROOTS = ['myClasses', 'fees', 'updates'];

const SECTION_QUERIES = {
  type: 'active',
  predicate: ({ queryKey }) => SECTION_ROOTS.includes(queryKey[0]),
};

/** Returns the classes' `query`, and `refreshSections`, which refetches fees and updates with it. */
export const useMyClasses = () => {
  const queryClient = useQueryClient();
  // A tab stays mounted, and a mark other than an absence sends no event.
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({ ...SECTION_QUERIES, stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );
  return {
    query: useQuery({ queryKey: ['myClasses'], queryFn: listMyClasses }),
    refreshSections: () => queryClient.refetchQueries(SECTION_QUERIES),
  };
};
