import { client } from '@chalklane/frontend/src/api/client';
import { Chip, ChipGroup, Column, Text } from '@chalklane/frontend/src/components/ui';
import { useAuth } from '@chalklane/frontend/src/context/AuthContext';
import { useToast } from '@chalklane/frontend/src/context/ToastContext';

const ACCOUNT_LABELS = {
  learner: 'Learner',
  tutor: 'Tutor',
  institute: 'Institute',
  admin: 'Admin',
};

export const DemoPanel = () => {
  const { startSession } = useAuth();
  const { showError } = useToast();
  const signInAs = (account) =>
    client.post('/dev/sessions', { account }).then(startSession, showError);
  return (
    <Column align="center">
      <Text variant="caption" color="muted">
        Demo accounts (development only)
      </Text>
      <ChipGroup>
        {Object.entries(ACCOUNT_LABELS).map(([account, label]) => (
          <Chip
            key={account}
            label={label}
            aria-label={`Demo ${label}`}
            onPress={() => signInAs(account)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
};
