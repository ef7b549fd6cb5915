import { formatInviteCode } from '@chalklane/common/invites';
import { inviteAcceptanceSchema } from '@chalklane/common/schemas/students';
import {
  createSubmitHandler,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../components/forms';
import { Screen, ScrollBody } from '../../components/layout';
import { Column, EmptyState, IconCircle, Text } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useAcceptInvite } from '../../hooks/students';
import { useRequestSignIn } from '../../hooks/useRequestSignIn';

const TITLE = 'Join a class';

const InviteForm = ({ navigation, linkCode }) => {
  const validCode = inviteAcceptanceSchema.safeParse({ code: linkCode }).data?.code;
  const form = useSchemaForm(inviteAcceptanceSchema, {
    code: validCode ? formatInviteCode(validCode) : '',
  });
  const acceptInvite = useAcceptInvite();
  const submitCode = ({ code }) => acceptInvite.mutateAsync(code);

  if (acceptInvite.isSuccess) {
    const { studentName, listingName } = acceptInvite.data;
    const resetForm = () => {
      form.reset({ code: '' });
      acceptInvite.reset();
    };
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title="You’re connected"
          message={`You now see ${studentName}’s attendance, fees and updates from ${listingName || 'your teacher'}.`}
          action={{
            title: 'Open My classes',
            onPress: () => navigation.popTo('Tabs', { screen: 'MyClasses' }),
          }}
          secondaryAction={{ title: 'Enter another code', onPress: resetForm }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={<SubmitButton form={form} title="Join class" onSubmit={submitCode} />}
    >
      <ScrollBody gap="xl">
        <IconCircle name="ticket-outline" size={64} />
        <Column gap="xs">
          <Text variant="title">{validCode ? 'You’re invited' : 'Enter your invite code'}</Text>
          <Text color="muted">
            The code from your teacher connects you to a student’s attendance, fees and updates.
            Each child has a code of their own.
          </Text>
        </Column>
        <TextField
          form={form}
          name="code"
          label="Invite code"
          placeholder="ABCD-2345"
          hint="The teacher sees your name, but not your e-mail or phone"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={createSubmitHandler(form, submitCode)}
        />
      </ScrollBody>
    </Screen>
  );
};

const GuestInvite = () => {
  const requestSignIn = useRequestSignIn();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="ticket-outline"
        title="You’re invited"
        message="Follow your class’s attendance, fees and updates with a free account. We’ll keep your code while you sign in."
        action={{
          title: 'Sign in to join',
          onPress: () => requestSignIn({ reason: 'Sign in to join your class' }),
        }}
      />
    </Screen>
  );
};

export const JoinClassScreen = ({ navigation, route }) => {
  const code = route.params?.code;
  const { user } = useAuth();
  if (!user) return <GuestInvite />;
  if (user.role === 'learner') {
    return <InviteForm key={code} navigation={navigation} linkCode={code} />;
  }
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="ticket-outline"
        tone="muted"
        title="This invite is for a parent or student"
        message="You’re signed in as a provider. Sign in with a learner’s account to use it."
      />
    </Screen>
  );
};
