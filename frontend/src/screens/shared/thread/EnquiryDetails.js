import { getLeadBranchName } from '@chalklane/common/leads/format';
import { formatPhone } from '@chalklane/common/phone';
import { Column, IconLine } from '../../../components/ui';
import { useAuth } from '../../../context/AuthContext';
import { createStyles, radius, spacing } from '../../../styles/theme';

const describePhone = ({ learnerPhone }, isLearner) => {
  if (isLearner)
    return learnerPhone ? 'Your phone number is shared' : 'Your phone number is hidden';
  return learnerPhone ? formatPhone(learnerPhone) : 'Phone number not shared';
};

/** The fields of the enquiry form other than its message. */
export const EnquiryDetails = ({ lead }) => {
  const styles = useStyles();
  const isLearner = useAuth().user.id === lead.learnerId;
  const lines = [
    { icon: 'storefront-outline', text: `Enquiry to ${getLeadBranchName(lead)}` },
    { icon: 'person-outline', text: lead.studentName && `For ${lead.studentName}` },
    { icon: 'time-outline', text: lead.preferredTime && `Prefers ${lead.preferredTime}` },
    {
      icon: lead.learnerPhone ? 'call-outline' : 'eye-off-outline',
      text: describePhone(lead, isLearner),
    },
    { icon: 'lock-closed-outline', text: 'No other teacher sees this enquiry' },
  ].filter(({ text }) => text);

  return (
    <Column gap="xs" style={styles.details}>
      {lines.map(({ icon, text }) => (
        <IconLine key={icon} icon={icon} text={text} color="muted" />
      ))}
    </Column>
  );
};

const useStyles = createStyles((colors) => ({
  details: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.mutedTint },
}));
