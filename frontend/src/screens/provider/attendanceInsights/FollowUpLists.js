import {
  MIN_ABSENCE_STREAK,
  MIN_MARKS_FOR_THRESHOLD,
  MISSED_REGISTER_DAYS,
} from '@chalklane/common/attendance/marks';
import { useState } from 'react';
import { QueryView } from '../../../components/layout';
import { List } from '../../../components/lists/List';
import { Button, Column, FilterChips, Row, Text } from '../../../components/ui';
import { useInsights } from '../../../hooks/attendanceReports';
import { AbsenceStreakCard, LowAttendanceCard, MissedRegisterCard } from './FollowUpCards';
import { ThresholdSheet } from './ThresholdSheet';

const describeLists = (thresholdPercent) => ({
  missedRegisters: {
    label: 'Not taken',
    caption: `Classes of the last ${MISSED_REGISTER_DAYS} days with no marks.`,
    ItemCard: MissedRegisterCard,
    empty: {
      title: 'Every register is taken',
      message: 'A class that you forget to mark appears here.',
    },
  },
  lowAttendance: {
    label: `Under ${thresholdPercent}%`,
    caption: `Under ${thresholdPercent}% after ${MIN_MARKS_FOR_THRESHOLD} or more classes.`,
    ItemCard: LowAttendanceCard,
    empty: {
      title: `No one is under ${thresholdPercent}%`,
      message: 'A student who falls behind appears here.',
    },
  },
  absenceStreaks: {
    label: `${MIN_ABSENCE_STREAK} in a row`,
    caption: `Absent for their last ${MIN_ABSENCE_STREAK} classes or more.`,
    ItemCard: AbsenceStreakCard,
    empty: { title: 'No long absences', message: 'A student who stops coming appears here.' },
  },
});

const getItemKey = ({ enrolmentId, batchId, date }) => enrolmentId ?? `${batchId}:${date}`;

const LoadedLists = ({ query }) => {
  const insights = query.data;
  const lists = describeLists(insights.thresholdPercent);
  const [listName, setListName] = useState(
    () => Object.keys(lists).find((name) => insights[name].total > 0) ?? 'missedRegisters',
  );
  const [isThresholdOpen, setIsThresholdOpen] = useState(false);
  const { caption, ItemCard, empty } = lists[listName];
  const { items, total } = insights[listName];
  return (
    <>
      <FilterChips
        options={Object.entries(lists).map(([name, { label }]) => ({
          value: name,
          label,
          count: insights[name].total,
        }))}
        value={listName}
        onChange={setListName}
      />
      <List
        key={listName}
        query={query}
        items={items}
        keyExtractor={getItemKey}
        renderItem={({ item }) => <ItemCard item={item} />}
        header={
          <Row>
            <Column fill>
              <Text variant="small" color="muted">
                {total > items.length ? `${caption} The first ${items.length} are shown.` : caption}
              </Text>
            </Column>
            {listName === 'lowAttendance' && (
              <Button
                variant="text"
                size="small"
                title="Change"
                aria-label="Change the percentage"
                onPress={() => setIsThresholdOpen(true)}
              />
            )}
          </Row>
        }
        empty={{ icon: 'checkmark-done-outline', tone: 'success', ...empty }}
      />
      {isThresholdOpen && (
        <ThresholdSheet
          thresholdPercent={insights.thresholdPercent}
          onClose={() => setIsThresholdOpen(false)}
        />
      )}
    </>
  );
};

export const FollowUpLists = ({ listingId }) => {
  const query = useInsights(listingId);
  return <QueryView query={query}>{() => <LoadedLists query={query} />}</QueryView>;
};
