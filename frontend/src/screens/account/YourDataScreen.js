import { Screen, ScrollBody } from '../../components/layout';
import { Button, Card, IconCircle, Row, Text } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useConfirm } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useDataExport, useDeleteAccount } from '../../hooks/privacy';

const LEARNER_TEXTS = {
  download: 'One file with your profile, shortlist, enquiries, messages, reviews and classes.',
  deletion:
    'Your profile, shortlist, reviews and messages go for good. Your teachers keep their own attendance and fee records, no longer linked to you.',
  warning: 'This can’t be undone.',
};

const PROVIDER_TEXTS = {
  download: 'One file with your listings, leads, students, attendance and fee records.',
  deletion:
    'Your listings, batches, students, attendance and fee records go for good, and your enrolled learners are told.',
  warning: 'This can’t be undone. To keep your records, cancel and download your data first.',
};

const ActionCard = ({ icon, tone, title, description, children }) => (
  <Card>
    <Row gap="md">
      <IconCircle name={icon} tone={tone} />
      <Text role="heading" aria-level={2} variant="subheading">
        {title}
      </Text>
    </Row>
    <Text color="muted">{description}</Text>
    {children}
  </Card>
);

export const YourDataScreen = () => {
  const texts = useAuth().user.role === 'provider' ? PROVIDER_TEXTS : LEARNER_TEXTS;
  const confirmAction = useConfirm();
  const { showToast, showError } = useToast();
  const dataExport = useDataExport();

  const deleteAccount = useDeleteAccount({
    confirmDeletion(removals) {
      const lines = ['Your profile', ...removals].map((removal) => `•  ${removal}`);
      return confirmAction({
        title: 'Delete your account?',
        message: `This removes:\n${lines.join('\n')}\n\n${texts.warning}`,
        confirmLabel: 'Delete for good',
        isDestructive: true,
      });
    },
    onDeleted: () => showToast('Your account is deleted'),
    onError: showError,
  });

  return (
    <Screen title="Your data">
      <ScrollBody>
        <ActionCard icon="download-outline" title="Keep a copy" description={texts.download}>
          <Button
            title="Download my data"
            variant="secondary"
            loading={dataExport.isPending}
            onPress={dataExport.shareExport}
          />
        </ActionCard>
        <ActionCard
          icon="trash-outline"
          tone="danger"
          title="Leave Chalklane"
          description={texts.deletion}
        >
          <Button
            title="Delete account"
            variant="danger"
            loading={deleteAccount.isPending}
            onPress={() => deleteAccount.mutate()}
          />
        </ActionCard>
      </ScrollBody>
    </Screen>
  );
};
