import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, Row, ScreenFooter, Sheet, TextButton } from '../ui';
import { RankingList, type RankingListProps } from './RankingList';

/** Opens the ranking in a sheet. `onReorder` receives an empty array to restore the order by score. */
export function ReorderButton({ ranking, onReorder }: RankingListProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <TextButton label={t('share.reorder.title')} onPress={sheet.onOpen} />
      <Sheet {...sheet} title={t('share.reorder.title')} hasOwnScrolling>
        <RankingList ranking={ranking} onReorder={onReorder} />
        <ScreenFooter>
          <Row gap="sm">
            <Button fill variant="secondary" label={t('share.reorder.reset')} onPress={() => onReorder([])} />
            <Button fill label={t('common.done')} onPress={sheet.onClose} />
          </Row>
        </ScreenFooter>
      </Sheet>
    </>
  );
}
