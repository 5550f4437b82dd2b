import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CreditsGroup } from '../components/account/CreditsGroup';
import { ProfileCard } from '../components/account/ProfileCard';
import { SessionActions } from '../components/account/SessionActions';
import { AppText, Row, RowGroup, Screen, ScreenHeader } from '../components/common';
import { useHaptics } from '../hooks/useHaptics';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../i18n/languages';
import { useSessionStore } from '../stores/sessionStore';
import { useSettingsStore } from '../stores/settingsStore';
import { spacing } from '../theme';

export function AccountScreen() {
  const { t } = useTranslation(['library', 'common']);
  const playHaptic = useHaptics();
  const session = useSessionStore((state) => state.session);
  const currentLanguage = useSettingsStore((state) => state.language);
  const setLanguage = useSettingsStore((state) => state.setLanguage);

  function selectLanguage(language: Language) {
    playHaptic('selection');
    setLanguage(language);
  }

  return (
    <Screen
      isTab
      header={<ScreenHeader title={t('common:tabs.account')} />}
      contentStyle={styles.content}
    >
      <ProfileCard email={session?.email} />
      <RowGroup role="radiogroup" title={t('account.language')}>
        {LANGUAGES.map((language) => (
          <Row
            key={language}
            label={LANGUAGE_NAMES[language]}
            isChecked={language === currentLanguage}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </RowGroup>
      {/* The key keeps a typed confirmation from carrying over to another account. */}
      {session && <SessionActions key={session.userId} />}
      <CreditsGroup />
      <View style={styles.footer}>
        <AppText variant="detail" color="secondaryText">
          {t('account.privacy')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('account.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
