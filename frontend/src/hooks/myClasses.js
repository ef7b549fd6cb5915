import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as attendanceApi from '../api/attendance';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const ALERT_SETTING_KEY = ['attendance', 'alertSetting'];

const SECTION_ROOTS = ['myClasses', 'fees', 'updates'];

const SECTION_QUERIES = {
  type: 'active',
  predicate: ({ queryKey }) => SECTION_ROOTS.includes(queryKey[0]),
};

/** Returns the classes' `query`, and `refreshSections`, which refetches fees and updates with it. */
export const useMyClasses = () => {
  const queryClient = useQueryClient();
  // A mark other than an absence sends no event, and neither does a monthly due.
  useRefetchOnFocus('myClasses');
  useRefetchOnFocus('fees');
  return {
    query: useQuery({ queryKey: ['myClasses'], queryFn: attendanceApi.listMyClasses }),
    refreshSections: () => queryClient.refetchQueries(SECTION_QUERIES),
  };
};

export const useAbsenceAlertSetting = () =>
  useQuery({ queryKey: ALERT_SETTING_KEY, queryFn: attendanceApi.getAbsenceAlertSetting });

export const useUpdateAbsenceAlertSetting = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: attendanceApi.updateAbsenceAlertSetting,
    onSuccess: (_reply, setting) => queryClient.setQueryData(ALERT_SETTING_KEY, setting),
  });
};
