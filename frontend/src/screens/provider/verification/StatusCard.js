import { formatDateWithYear } from '@chalklane/common/dates';
import { Card, Column, IconCircle, Text } from '../../../components/ui';

const STATUSES = {
  none: {
    icon: 'shield-checkmark-outline',
    tone: 'primary',
    title: 'Earn the verified badge',
    describeRequest: () =>
      'Show parents that we have checked who you are. Add a qualification to be marked Certified too. It’s free.',
  },
  pending: {
    icon: 'time-outline',
    tone: 'warning',
    title: 'Pending review',
    describeRequest: ({ createdAt }) =>
      `In the queue since ${formatDateWithYear(createdAt)}. We’ll tell you when it’s checked; the badge shows from then.`,
  },
  verified: {
    icon: 'shield-checkmark',
    tone: 'success',
    title: 'Your listing is verified',
    describeRequest: ({ reviewedAt }) =>
      `Checked on ${formatDateWithYear(reviewedAt)}. Changing the name, address or documents hides the badge until we check again.`,
  },
  rejected: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'We couldn’t verify it yet',
    describeRequest: ({ reason }) => reason,
  },
};

export const StatusCard = ({ verification, latestRequest }) => {
  const { icon, tone, title, describeRequest } = STATUSES[verification];
  return (
    <Card>
      <Column gap="sm" align="center">
        <IconCircle name={icon} tone={tone} size={64} />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {describeRequest(latestRequest)}
        </Text>
      </Column>
    </Card>
  );
};
