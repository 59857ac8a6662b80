import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ScreenHeader } from './ScreenHeader';

/** The whole screen for a link or id that leads nowhere. `subject` is 'prayer', 'festival' or 'page'. */
export function NotFound({ subject = 'page' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScreenHeader hasBackButton />
      <EmptyState
        title={t(`common.notFound.${subject}`)}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
      />
    </>
  );
}
