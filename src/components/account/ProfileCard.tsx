import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { requestSignIn } from '../../stores/signInPromptStore';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText, EmailText, Icon, PressableScale } from '../common';

/** Shows the address of a signed-in user, and offers Sign-in to a guest, whose `email` is unset. */
export function ProfileCard({ email }: { email: string | undefined }) {
  const { t } = useTranslation(['library', 'common']);
  const styles = useStyles();
  const { isHugeText } = useLayout();

  const avatar = !isHugeText && (
    <View style={styles.avatar}>
      <Icon name={email === undefined ? 'person-outline' : 'person'} color="accentColor" />
    </View>
  );

  if (email !== undefined) {
    return (
      <View accessible style={styles.card}>
        {avatar}
        <View style={styles.texts}>
          <AppText variant="detail" color="secondaryText">
            {t('account.signedInAs')}
          </AppText>
          <EmailText variant="headline" email={email} />
        </View>
      </View>
    );
  }

  return (
    <PressableScale
      aria-label={t('common:actions.signIn')}
      accessibilityHint={t('signIn.reasons.sync')}
      onPress={() => void requestSignIn('sync')}
      style={styles.card}
    >
      {avatar}
      <View style={styles.texts}>
        <AppText variant="headline" color="accentColor">
          {t('common:actions.signIn')}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {t('signIn.reasons.sync')}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="inputBorder" size={sizes.smallIcon} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.cardFill,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
    borderRadius: sizes.touchTarget / 2,
  },
  texts: { flex: 1 },
}));
