import { getEnrolmentDayStatus } from '@chalklane/common/attendance/batchMonth';
import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import { countMarks, getAttendancePercent, MARKS } from '@chalklane/common/attendance/marks';
import { DAY_LABELS, formatDate, getDayOfWeek } from '@chalklane/common/dates';
import { useNavigation } from '@react-navigation/native';
import { Animated, View } from 'react-native';
import { DayCell } from '../../../components/calendar/DayCell';
import { Text, Touchable } from '../../../components/ui';
import { createStyles, radius, spacing, TOUCH_TARGET, useColors } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';

const NAME_WIDTH = 144;
const LETTER_SIZE = 28;

export const getRowWidth = (dayCount) => NAME_WIDTH + (dayCount + MARKS.length) * TOUCH_TARGET;

const CellText = (props) => (
  <Text
    variant="smallStrong"
    numberOfLines={1}
    maxFontSizeMultiplier={maxFontScales.grid}
    {...props}
  />
);

const PinnedCell = ({ scrollX, title, caption }) => (
  <Animated.View style={[useStyles().pinnedCell, { transform: [{ translateX: scrollX }] }]}>
    <CellText>{title}</CellText>
    {caption && (
      <CellText variant="caption" color="muted">
        {caption}
      </CellText>
    )}
  </Animated.View>
);

const TotalCells = ({ getText }) => {
  const styles = useStyles();
  return MARKS.map((mark) => (
    <View key={mark} style={[styles.cell, styles.totalCell]}>
      <CellText color={getText(mark) ? DAY_STATUSES[mark].tone : 'muted'}>{getText(mark)}</CellText>
    </View>
  ));
};

const StatusCell = ({ status }) => {
  const styles = useStyles();
  const colors = useColors();
  const { letter, tone } = DAY_STATUSES[status];
  const isAbsent = status === 'absent';
  return (
    <View style={styles.cell}>
      {letter && (
        <View style={[styles.letter, { backgroundColor: colors[isAbsent ? tone : `${tone}Tint`] }]}>
          <CellText variant="captionStrong" color={isAbsent ? 'onPrimary' : tone}>
            {letter}
          </CellText>
        </View>
      )}
    </View>
  );
};

export const HeaderRow = ({ batchMonth: { batchId }, days, scrollX }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const openRegister = (date) =>
    navigation.navigate('Attendance', { batchId, date }, { pop: true });
  return (
    <View style={styles.row}>
      <PinnedCell scrollX={scrollX} title="Student" />
      {days.map(({ date, status }) => (
        <View key={date} style={styles.cell}>
          <DayCell
            date={date}
            status={status}
            heading={DAY_LABELS[getDayOfWeek(date)]}
            onSelect={openRegister}
          />
        </View>
      ))}
      <TotalCells getText={(mark) => DAY_STATUSES[mark].letter} />
    </View>
  );
};

export const StudentRow = ({ batchMonth, enrolment, days, today, scrollX }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { enrolmentId, studentName, marks } = enrolment;
  const counts = countMarks(Object.values(marks));
  const caption = counts.markedCount
    ? `${getAttendancePercent(counts)}% · ${counts.attendedCount} of ${counts.markedCount}`
    : 'No attendance yet';
  const exceptions = days
    .filter(({ date }) => marks[date] && marks[date] !== 'present')
    .map(({ date }) => `${marks[date]} on ${formatDate(date)}`);
  return (
    <Touchable
      aria-label={[studentName, caption, ...exceptions].join('; ')}
      style={styles.row}
      onPress={() => navigation.navigate('EnrolmentAttendance', { enrolmentId })}
    >
      <PinnedCell scrollX={scrollX} title={studentName} caption={caption} />
      {days.map(({ date }) => (
        <StatusCell key={date} status={getEnrolmentDayStatus(batchMonth, enrolment, date, today)} />
      ))}
      <TotalCells getText={(mark) => counts[mark]} />
    </Touchable>
  );
};

export const DayTotalsRow = ({ batchMonth: { enrolments }, days, scrollX }) => {
  const styles = useStyles();
  const monthCounts = countMarks(enrolments.flatMap(({ marks }) => Object.values(marks)));
  return (
    <View style={styles.row}>
      <PinnedCell scrollX={scrollX} title="Attended" />
      {days.map(({ date }) => {
        const counts = countMarks(enrolments.map(({ marks }) => marks[date]));
        return (
          <View key={date} style={styles.cell}>
            {counts.markedCount > 0 && <CellText>{counts.attendedCount}</CellText>}
          </View>
        );
      })}
      <TotalCells getText={(mark) => monthCounts[mark]} />
    </View>
  );
};

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    minHeight: TOUCH_TARGET + spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  pinnedCell: {
    zIndex: 1,
    width: NAME_WIDTH,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  cell: { flexGrow: 1, width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  totalCell: { backgroundColor: colors.background },
  letter: {
    width: LETTER_SIZE,
    height: LETTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));
