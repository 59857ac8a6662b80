import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A title up to this length is never cut; the controls give way instead. */
const SHORT_TITLE_LENGTH = 11;

/** The top bar, clear of the status bar. `children` are the controls at its right end. */
export function ScreenHeader({ title, titleColor, leading, hasBackButton, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top }, !hasBackButton && styles.inset]}>
      {hasBackButton && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
      {leading}
      <View style={[styles.title, title?.length > SHORT_TITLE_LENGTH && styles.shrinkingTitle]}>
        {Boolean(title) && (
          <AppText role="heading" variant="title" color={titleColor} numberOfLines={1} maxFontSizeMultiplier={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function SearchButton({ params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="magnify" label={t('library.search.open')} onPress={() => navigation.navigate('Search', params)} />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  inset: { paddingLeft: spacing.md },
  title: { flexGrow: 1, paddingRight: spacing.sm },
  shrinkingTitle: { flexShrink: 1 },
});
