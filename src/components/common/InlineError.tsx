import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing, textStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function InlineError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" color="destructiveColor" size={textStyles.detail.lineHeight} />
      <AppText variant="detail" color="destructiveColor" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flexShrink: 1 },
});
