import { formatDate, getDateAtOffset } from '@chalklane/common/dates';
import { Badge } from '../ui';

export const isFollowUpDue = ({ followUpDate, utcOffsetMinutes }) =>
  Boolean(followUpDate) && followUpDate <= getDateAtOffset(utcOffsetMinutes);

const getLabel = ({ followUpDate, utcOffsetMinutes }) => {
  const today = getDateAtOffset(utcOffsetMinutes);
  if (followUpDate === today) return 'Follow up today';
  return followUpDate < today ? 'Follow-up overdue' : `Follow up ${formatDate(followUpDate)}`;
};

export const FollowUpBadge = ({ lead }) => {
  if (!lead.followUpDate) return null;
  const tone = isFollowUpDue(lead) ? 'warning' : 'muted';
  return <Badge icon="alarm-outline" tone={tone} label={getLabel(lead)} />;
};
