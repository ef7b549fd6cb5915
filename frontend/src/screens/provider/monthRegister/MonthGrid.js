import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Animated, View } from 'react-native';
import { createStyles, spacing } from '../../../styles/theme';
import { DayTotalsRow, getRowWidth, HeaderRow, StudentRow } from './GridRows';

const getEnrolmentId = (enrolment) => enrolment.enrolmentId;

/**
 * Students by `days` (each `{date, status}`). The rows are virtualized inside one horizontal scroll
 * view, and each row's first cell follows `scrollX` on the UI thread, so the names stay in view.
 */
export const MonthGrid = ({ batchMonth, enrolments, days, today }) => {
  const styles = useStyles();
  const [scrollX] = useState(() => new Animated.Value(0));
  const [handleScroll] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { useNativeDriver: true }),
  );
  const rowProps = { batchMonth, days, scrollX };
  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEventThrottle={1}
      onScroll={handleScroll}
      style={styles.grid}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.content, { width: getRowWidth(days.length) }]}>
        <HeaderRow {...rowProps} />
        <FlashList
          data={enrolments}
          keyExtractor={getEnrolmentId}
          renderItem={({ item }) => <StudentRow enrolment={item} today={today} {...rowProps} />}
          ListFooterComponent={<DayTotalsRow {...rowProps} />}
        />
      </View>
    </Animated.ScrollView>
  );
};

const useStyles = createStyles((colors) => ({
  grid: { flex: 1, marginTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  content: { flexGrow: 1 },
}));
