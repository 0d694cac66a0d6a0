import { NOTIFICATION_TOPICS } from '@runback/core/notifications';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { PushHint } from '../activity/PushHint';
import { Card, Column, Section } from '../ui';
import { SwitchRow } from './SwitchRow';
import { useAccountSetting } from './useAccountSetting';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [mutedTopics, setMutedTopics] = useAccountSetting('mutedTopics');

  return (
    <Section title={t('settings.notifications')}>
      <Column gap="sm">
        <PushHint />
        <Card isDense>
          {NOTIFICATION_TOPICS.map((topic) => (
            <SwitchRow
              key={topic}
              title={t(`settings.topics.${topic}.title`)}
              subtitle={t(`settings.topics.${topic}.detail`)}
              isOn={!mutedTopics.includes(topic)}
              isDisabled={!isOnline}
              onToggle={() => setMutedTopics(xor(mutedTopics, [topic]))}
            />
          ))}
        </Card>
      </Column>
    </Section>
  );
}
