import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/useAccountActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Row, RowGroup } from '../common';
import { DeleteAccountDialog } from './DeleteAccountDialog';

/** The rows that only a signed-in user has. */
export function SessionActions() {
  const { t } = useTranslation('library');
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  return (
    <>
      <RowGroup>
        <Row icon="log-out-outline" label={t('account.signOut')} onPress={signOut} />
      </RowGroup>
      <RowGroup>
        <Row
          icon="trash-outline"
          tone="destructive"
          label={t('account.delete')}
          disabled={!isOnline}
          onPress={() => setIsDeleteDialogVisible(true)}
        />
      </RowGroup>
      <DeleteAccountDialog
        isVisible={isDeleteDialogVisible}
        onClose={() => setIsDeleteDialogVisible(false)}
      />
    </>
  );
}
