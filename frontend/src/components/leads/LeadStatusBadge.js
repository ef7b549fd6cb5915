import { Badge } from '../ui';

export const LEAD_STATUS_BADGES = {
  new: { label: 'New', tone: 'primary', icon: 'sparkles-outline' },
  contacted: { label: 'Contacted', tone: 'tuition', icon: 'chatbubble-ellipses-outline' },
  converted: { label: 'Converted', tone: 'success', icon: 'school-outline' },
  lost: { label: 'Lost', tone: 'muted', icon: 'close-circle-outline' },
};

export const LeadStatusBadge = ({ status }) => <Badge {...LEAD_STATUS_BADGES[status]} />;
