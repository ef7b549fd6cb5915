import { joinCaption } from '@chalklane/common/text';
import { memo } from 'react';
import { Icon, Row, Text, Touchable } from '../../../components/ui';
import { createStyles, spacing } from '../../../styles/theme';
import { MarkToggles } from './MarkToggles';

/** `row` is the saved state and `change` the unsaved one. A toggle changes its own row's props only. */
export const RosterRow = memo(function RosterRow({ row, change, onChange, onOpen }) {
  const styles = useStyles();
  const { studentName, mark, note, onLeave } = { ...row, ...change };
  const caption = joinCaption([onLeave && 'On leave', mark && note]);
  const suggestsNote = !caption && (mark === 'absent' || mark === 'late');
  return (
    <Row style={styles.row}>
      <Touchable
        accessibilityHint="Opens the note"
        style={styles.student}
        onPress={() => onOpen(row)}
      >
        <Row>
          <Text variant="bodyStrong" numberOfLines={2}>
            {studentName}
          </Text>
          <Icon name="create-outline" size={16} style={!suggestsNote && styles.hidden} />
        </Row>
        {Boolean(caption) && (
          <Text variant="caption" color={onLeave ? 'tuition' : 'muted'} numberOfLines={1}>
            {caption}
          </Text>
        )}
      </Touchable>
      <MarkToggles
        studentName={studentName}
        value={mark}
        onChange={(nextMark) => onChange([row], { mark: nextMark })}
      />
    </Row>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    paddingRight: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  student: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  // The icon keeps its space, so that a toggle never rewraps the name and moves the rows below.
  hidden: { opacity: 0 },
}));
