import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Feed } from '../../components/activity/Feed';
import { NotificationList } from '../../components/activity/NotificationList';
import { Screen, SegmentedControl } from '../../components/ui';
import { useInbox } from '../../hooks/useInbox';

const SECTIONS = ['notifications', 'feed'] as const;

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('notifications');
  const inbox = useInbox().data;
  const toolbar = (
    <SegmentedControl
      values={SECTIONS}
      selectedValue={section}
      getLabel={(value) => t(`activity.section.${value}`)}
      badgeCounts={{ notifications: inbox?.unread }}
      onSelect={setSection}
    />
  );
  return (
    <Screen isTab title={t('activity.title')} toolbar={toolbar}>
      {section === 'notifications' ? <NotificationList /> : <Feed />}
    </Screen>
  );
}
