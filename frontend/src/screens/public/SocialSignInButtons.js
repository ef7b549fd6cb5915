import { SOCIAL_PROVIDER_NAMES } from '@chalklane/common/schemas/accounts';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useSocialProviders, useSocialSignIn } from '../../hooks/accounts';

/** A button for each social provider that the server is configured for. */
export const SocialSignInButtons = () => {
  const navigation = useNavigation();
  const providers = useSocialProviders().data?.items ?? [];
  const signIn = useSocialSignIn();
  const { showError } = useToast();

  const handleError = (error) => {
    if (error.code === 'email_code_required') navigation.navigate('SignInCode', error.details);
    else showError(error);
  };

  return providers.map(({ provider }) => (
    <Button
      key={provider}
      title={`Continue with ${SOCIAL_PROVIDER_NAMES[provider]}`}
      icon={`logo-${provider}`}
      variant="outline"
      loading={signIn.isPending && signIn.variables === provider}
      disabled={signIn.isPending}
      onPress={() => signIn.mutate(provider, { onError: handleError })}
    />
  ));
};
