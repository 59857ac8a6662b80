import Constants from 'expo-constants';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmblemHeading } from '../../components/EmblemHeading';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { SectionTitle } from '../../components/SectionTitle';

const SECTIONS = ['privacy', 'panchang', 'texts', 'credits', 'licences'];

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader hasBackButton />
      <ScrollPage>
        <EmblemHeading
          title={t('common.appName')}
          details={[
            t('settings.about.tagline'),
            t('settings.about.version', { version: Constants.expoConfig?.version }),
          ]}
        />
        {SECTIONS.map((section) => (
          <Fragment key={section}>
            <SectionTitle>{t(`settings.about.${section}.title`)}</SectionTitle>
            <Card style={styles.card}>
              <AppText>{t(`settings.about.${section}.text`)}</AppText>
            </Card>
          </Fragment>
        ))}
      </ScrollPage>
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: 14 } });
