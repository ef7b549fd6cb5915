import { FollowUpBadge, isFollowUpDue } from '../../../components/leads/FollowUpBadge';
import { LeadStatusBadge } from '../../../components/leads/LeadStatusBadge';
import {
  Button,
  Column,
  Divider,
  Icon,
  MaxFontScale,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { createStyles, spacing, TOUCH_TARGET } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';

const getNextStep = ({ status }, { convertLead, reopenLead }) => {
  if (status === 'lost') return { title: 'Reopen', icon: 'refresh', onPress: reopenLead };
  const title = status === 'converted' ? 'Enrol another' : 'Convert to student';
  return { title, icon: 'person-add-outline', onPress: convertLead };
};

/** The provider's view of a lead above its thread: status, next step, note and follow-up. */
export const LeadBar = ({ lead, leadActions, onEditNote }) => {
  const styles = useStyles();
  return (
    <MaxFontScale value={maxFontScales.grid}>
      <Column style={styles.bar}>
        <Row wrap justify="space-between" style={styles.line}>
          <LeadStatusBadge status={lead.status} />
          <Button variant="text" size="small" {...getNextStep(lead, leadActions)} />
        </Row>
        {Boolean(lead.note || lead.followUpDate) && (
          <>
            <Divider />
            <Row style={styles.line}>
              <Touchable onPress={onEditNote} style={styles.note}>
                <FollowUpBadge lead={lead} />
                {Boolean(lead.note) && (
                  <Row gap="xs" style={styles.noteText}>
                    <Icon name="lock-closed-outline" size={14} />
                    <Text variant="small" color="muted" numberOfLines={1}>
                      {lead.note}
                    </Text>
                  </Row>
                )}
              </Touchable>
              {isFollowUpDue(lead) && (
                <Button
                  variant="text"
                  size="small"
                  icon="checkmark"
                  title="Done"
                  aria-label="Done following up"
                  onPress={leadActions.completeFollowUp}
                />
              )}
            </Row>
          </>
        )}
      </Column>
    </MaxFontScale>
  );
};

const useStyles = createStyles((colors) => ({
  bar: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  line: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  note: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  noteText: { alignSelf: 'stretch' },
}));
