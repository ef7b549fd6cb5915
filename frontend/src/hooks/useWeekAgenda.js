import { getDayPlan } from '@chalklane/common/attendance/schedule';
import { getDayOfWeek, getMonth, listDates, shiftDate } from '@chalklane/common/dates';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { getBatchMonthOptions } from '../offline/attendanceCache';

/** A weekly class that a holiday or a cancellation covers stays listed, with that `entryKind`. */
const listSessions = (schedules, date) =>
  schedules
    .flatMap((batch) => {
      const { times, entry } = getDayPlan(batch, date);
      if (!times && !batch.days.includes(getDayOfWeek(date))) return [];
      const { start, end } = times ?? batch;
      return { batch, start, end, entryKind: entry?.kind };
    })
    .sort((first, second) => first.start.localeCompare(second.start));

/** Lists `{id, date, isToday, sessions}` for the seven days from `today`. */
export const useWeekAgenda = (batches, today) => {
  const queryClient = useQueryClient();
  const monthQueries = useQueries({
    queries: batches.map(({ id }) => ({
      ...getBatchMonthOptions(queryClient, id, getMonth(today)),
      // The prefetch fills these in bulk.
      enabled: false,
    })),
  });
  const schedules = batches.map((batch, index) => ({
    ...batch,
    calendarEntries: monthQueries[index].data?.calendarEntries ?? [],
  }));
  return listDates(today, shiftDate(today, 6)).map((date) => ({
    id: date,
    date,
    isToday: date === today,
    sessions: listSessions(schedules, date),
  }));
};
