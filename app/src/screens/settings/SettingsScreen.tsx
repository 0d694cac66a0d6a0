import { useNavigation } from '@react-navigation/native';
import { countryName } from '@runback/core/countries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManageSubscriptionRow } from '../../components/pro/ManageSubscriptionRow';
import { AccountSection } from '../../components/settings/AccountSection';
import { LegalLinks } from '../../components/settings/LegalLinks';
import { MusicServiceRow } from '../../components/settings/MusicServiceRow';
import { NotificationSettings } from '../../components/settings/NotificationSettings';
import { Card, LinkRow, Screen, ScrollBody, Section } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/formatText';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { handle, country, isPro } = useCurrentUser();

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <Card isDense>
          <LinkRow
            icon="person-outline"
            title={t('settings.profile')}
            subtitle={joinDetails(handle, country && countryName(country))}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <MusicServiceRow />
          {isPro ? (
            <ManageSubscriptionRow />
          ) : (
            <LinkRow
              icon="diamond-outline"
              iconColor={colors.gold}
              title={t('settings.getPro')}
              subtitle={t('settings.getProDetail')}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
        </Card>
        <NotificationSettings />
        <Section title={t('settings.privacy')}>
          <Card isDense>
            <LinkRow
              icon="ban-outline"
              title={t('blockedPeople.title')}
              onPress={() => navigation.navigate('BlockedPeople')}
            />
            <LinkRow
              icon="swap-vertical-outline"
              title={t('csv.title')}
              onPress={() => navigation.navigate('ImportExport')}
            />
          </Card>
        </Section>
        <AccountSection />
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}
