import { NOTIFICATION_TOPICS, type NotificationTopic } from '@runback/core/notifications';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors } from '../../theme';
import { PushHint } from '../activity/PushHint';
import { Card, Column, ListRow, Section } from '../ui';
import { useAccountSetting } from './useAccountSetting';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [mutedTopics, setMutedTopics] = useAccountSetting('mutedTopics');

  function renderTopic(topic: NotificationTopic): ReactNode {
    const title = t(`settings.topics.${topic}.title`);
    const isEnabled = !mutedTopics.includes(topic);
    return (
      <ListRow
        key={topic}
        title={title}
        subtitle={t(`settings.topics.${topic}.detail`)}
        action={
          <Switch
            aria-label={title}
            value={isEnabled}
            disabled={!isOnline}
            onValueChange={() => setMutedTopics(xor(mutedTopics, [topic]))}
            trackColor={{ false: colors.inactive, true: colors.accent }}
            thumbColor={isEnabled ? colors.onAccent : colors.text}
            ios_backgroundColor={colors.inactive}
          />
        }
      />
    );
  }

  return (
    <Section title={t('settings.notifications')}>
      <Column gap="sm">
        <PushHint />
        <Card isDense>{NOTIFICATION_TOPICS.map(renderTopic)}</Card>
      </Column>
    </Section>
  );
}
