import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import { countMarks, MARKS } from '@chalklane/common/attendance/marks';
import { StyleSheet } from 'react-native';
import { Button, Column, Notice, Row, Text } from '../../../components/ui';
import { useToast } from '../../../context/ToastContext';
import { useSaveRegister } from '../../../hooks/attendance';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';

const Total = ({ count, label, tone }) => (
  <Column accessible role="img" aria-label={`${count} ${label.toLowerCase()}`} fill align="center">
    <Text
      variant="subheading"
      color={count > 0 ? tone : 'muted'}
      maxFontSizeMultiplier={maxFontScales.compact}
    >
      {count}
    </Text>
    <Text
      variant="caption"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.compact}
    >
      {label}
    </Text>
  </Column>
);

/** The running totals, "All present" and Save. */
export const RegisterFooter = ({ batchMonth, date, rows, draft, onChange, onSaved }) => {
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const saveRegister = useSaveRegister();

  const getMark = (row) => (draft[row.enrolmentId] ?? row).mark;
  const counts = countMarks(rows.map(getMark));
  const unmarkedRows = rows.filter((row) => !getMark(row) && !row.onLeave);
  const marks = Object.entries(draft).map(([enrolmentId, change]) => ({ enrolmentId, ...change }));
  const isSaved = marks.length === 0 && counts.markedCount > 0;

  const saveMarks = () =>
    saveRegister.mutate(
      { batchMonth, date, marks },
      {
        onSuccess: () => {
          onSaved();
          showToast(
            isOnline ? 'Attendance saved' : 'Saved on this phone. It syncs when you’re online.',
          );
        },
      },
    );

  return (
    <>
      {saveRegister.isError && (
        <Notice
          tone="danger"
          message="Not saved. Free some space on this phone, then tap Save again."
        />
      )}
      <Row gap="xs">
        {MARKS.map((mark) => (
          <Total key={mark} count={counts[mark]} {...DAY_STATUSES[mark]} />
        ))}
        <Total count={unmarkedRows.length} label="Unmarked" tone="text" />
      </Row>
      <Row>
        <Button
          fill
          variant="secondary"
          title={counts.markedCount > 0 && unmarkedRows.length > 0 ? 'Rest present' : 'All present'}
          disabled={unmarkedRows.length === 0}
          style={styles.button}
          onPress={() => onChange(unmarkedRows, { mark: 'present' })}
        />
        <Button
          fill
          title={isSaved ? 'Saved' : 'Save'}
          icon={isSaved ? 'checkmark' : undefined}
          disabled={marks.length === 0}
          loading={saveRegister.isPending}
          style={styles.button}
          onPress={saveMarks}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.sm } });
