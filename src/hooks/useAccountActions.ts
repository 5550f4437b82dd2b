import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../navigation/useStackNavigation';
import { deleteAccount, signOut } from '../services/auth/authApi';
import { showToast } from '../services/toast';
import { useHaptics } from './useHaptics';

export function useSignOut(): () => void {
  const { t } = useTranslation('library');
  return () => {
    signOut();
    showToast(t('account.signedOut'), 'log-out-outline');
  };
}

/** Returns to Home after the deletion. */
export function useDeleteAccount() {
  const { t } = useTranslation('library');
  const navigation = useStackNavigation();
  const playHaptic = useHaptics();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      navigation.popTo('Tabs', { screen: 'Map' });
      showToast(t('account.deleted'));
    },
    onError: () => playHaptic('error'),
  });
}
