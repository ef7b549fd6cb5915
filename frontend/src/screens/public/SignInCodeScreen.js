import { codeVerificationSchema, SIGN_IN_CODE_LENGTH } from '@chalklane/common/schemas/accounts';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  createSubmitHandler,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '../../components/forms';
import { Screen, ScrollBody } from '../../components/layout';
import { Button, Column, Text } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/accounts';
import { spacing } from '../../styles/theme';
import { fonts } from '../../styles/typography';

export const SignInCodeScreen = ({ route }) => {
  const { email, linkToken } = route.params;
  const form = useSchemaForm(codeVerificationSchema, { email, code: '' });
  const code = useWatch({ control: form.control, name: 'code' }).trim();
  const verifyCode = useVerifySignInCode();
  const requestCode = useRequestSignInCode();
  const { showToast, showError } = useToast();

  const signIn = (credentials) => verifyCode.mutateAsync({ ...credentials, linkToken });
  const submitCode = useEffectEvent(() => createSubmitHandler(form, signIn)());
  useEffect(() => {
    if (code.length === SIGN_IN_CODE_LENGTH) submitCode();
  }, [code]);

  const resendCode = () => {
    form.reset();
    requestCode.mutate(email, {
      onSuccess: () => showToast('We sent a new code'),
      onError: showError,
    });
  };

  return (
    <Screen
      title="Sign in"
      footer={<SubmitButton form={form} title="Continue" onSubmit={signIn} />}
    >
      <ScrollBody gap="xl">
        <Column gap="xs">
          <Text variant="title">Check your inbox</Text>
          <Text color="muted">
            Enter the code that we sent to {email}. It may be in your spam folder.
          </Text>
        </Column>
        <TextField
          form={form}
          name="code"
          label="6-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          inputStyle={styles.code}
        />
        <Button
          title="Send a new code"
          variant="text"
          loading={requestCode.isPending}
          onPress={resendCode}
        />
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 24, letterSpacing: spacing.sm, textAlign: 'center' },
});
