import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Chip } from './Chip';
import { EmptyState } from './EmptyState';

/** What a prayer search shows without results: an invitation while `query` is empty, and otherwise "no match". */
export function SearchPrompt({ query, onSuggestion }) {
  const { t } = useTranslation();
  const situation = query === '' ? 'intro' : 'noMatch';
  return (
    <EmptyState
      icon={query === '' ? 'book-search-outline' : 'magnify-close'}
      title={t(`library.search.${situation}.title`)}
      message={t(`library.search.${situation}.message`)}
    >
      <View style={styles.suggestions}>
        {t('library.search.suggestions', { returnObjects: true }).map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => onSuggestion(suggestion)} />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
