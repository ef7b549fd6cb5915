import { Badge } from '../../../components/ui';

const DECISION_BADGES = {
  approved: { tone: 'success', icon: 'checkmark-circle', label: 'Approved' },
  rejected: { tone: 'danger', icon: 'close-circle', label: 'Rejected' },
};

export const RequestStatusBadge = ({ request }) => {
  if (request.status !== 'pending') return <Badge {...DECISION_BADGES[request.status]} />;
  if (request.changes.length > 0)
    return <Badge tone="warning" icon="create-outline" label="Edited since approval" />;
  return <Badge icon="time-outline" label="New request" />;
};
