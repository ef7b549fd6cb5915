import { formatCount } from '@chalklane/common/text';
import { useMutation, useQuery } from '@tanstack/react-query';
import * as accountsApi from '../api/accounts';
import { useAuth } from '../context/AuthContext';
import { useConfirm } from '../context/DialogContext';
import { useMessageQueue } from '../context/MessageQueueContext';
import { useOutbox } from '../context/OutboxContext';
import { clearAccountValues } from '../offline/storedSession';
import { requestSocialGrant } from '../services/socialAuthorization';

export const useRequestSignInCode = () =>
  useMutation({ mutationFn: accountsApi.requestSignInCode });

export const useVerifySignInCode = () =>
  useMutation({ mutationFn: accountsApi.verifySignInCode, onSuccess: useAuth().startSession });

export const useSocialProviders = () =>
  useQuery({ queryKey: ['accounts', 'socialProviders'], queryFn: accountsApi.listSocialProviders });

/** A mutation of a provider's key. It succeeds without a session if the user backs out. */
export const useSocialSignIn = () => {
  const { startSession } = useAuth();
  return useMutation({
    mutationFn: async (provider) => {
      const grant = await requestSocialGrant(await accountsApi.getSocialAuthorization(provider));
      if (grant) await startSession(await accountsApi.exchangeSocialGrant(provider, grant));
    },
  });
};

export const useOperator = () =>
  useQuery({ queryKey: ['accounts', 'operator'], queryFn: accountsApi.getOperator });

export const useUpdateProfile = () =>
  useMutation({ mutationFn: accountsApi.updateProfile, onSuccess: useAuth().updateUser });

/** Returns a function that ends the session and removes all of the account's data from the device. */
export const useClearDevice = () => {
  const { user, endSession } = useAuth();
  const outbox = useOutbox();
  return async () => {
    await Promise.all([outbox.discardAll(), clearAccountValues(user.id)]);
    await endSession();
  };
};

/** A mutation that warns about unsent changes, then signs out. */
export const useSignOut = () => {
  const clearDevice = useClearDevice();
  const outbox = useOutbox();
  const messageQueue = useMessageQueue();
  const confirmAction = useConfirm();

  const confirmDiscard = (unsentCount) =>
    confirmAction({
      title: `Sign out and lose ${formatCount(unsentCount, 'unsent change')}?`,
      message:
        'Some of what you saved or wrote is only on this phone. Connect to the internet first to keep it.',
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    });

  return useMutation({
    mutationFn: async () => {
      const unsentCount = outbox.getEntries().length + messageQueue.getEntries().length;
      if (unsentCount > 0 && !(await confirmDiscard(unsentCount))) return;
      // Offline, the token is only deleted from the device, and expires on the server.
      await accountsApi.revokeSession().catch(() => {});
      await clearDevice();
    },
  });
};
