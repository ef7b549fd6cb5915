import { codeRequestSchema } from '@chalklane/common/schemas/accounts';
import {
  createSubmitHandler,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../components/forms';
import { Screen, ScrollBody } from '../../components/layout';
import { Column, Text } from '../../components/ui';
import { useRequestSignInCode } from '../../hooks/accounts';
import { SocialSignInButtons } from './SocialSignInButtons';

export const SignInScreen = ({ navigation, route }) => {
  const form = useSchemaForm(codeRequestSchema, { email: '' });
  const requestCode = useRequestSignInCode();

  const sendCode = async ({ email }) => {
    await requestCode.mutateAsync(email);
    navigation.navigate('SignInCode', { email });
  };

  return (
    <Screen
      title="Sign in"
      footer={<SubmitButton form={form} title="Send code" onSubmit={sendCode} />}
    >
      <ScrollBody gap="xl">
        <Column gap="xs">
          <Text variant="title">{route.params?.reason ?? 'What’s your e-mail?'}</Text>
          <Text color="muted">
            We’ll send you a 6-digit code. If you’re new, it creates your free account.
          </Text>
        </Column>
        <TextField
          form={form}
          name="email"
          label="E-mail address"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={createSubmitHandler(form, sendCode)}
        />
        <Column gap="sm">
          <SocialSignInButtons />
        </Column>
      </ScrollBody>
    </Screen>
  );
};
