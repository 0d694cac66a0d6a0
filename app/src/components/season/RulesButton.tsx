/** Opens the sheet that explains XP and the prizes. */
import { PROMOTED } from '@runback/core/league';
import { SEASON_PRIZES } from '@runback/core/season';
import { XP } from '@runback/core/xp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { colors } from '../../theme';
import { PrizeIcon } from '../trophy/PrizeIcon';
import { IconButton, ListRow, Pill, Section, Sheet, Text, TextButton } from '../ui';

const XP_ACTIONS = ['rating', 'duelWin', 'review', 'dailyPuzzle', 'unlimitedPuzzle'] as const;

export function RulesButton({ isIcon = false }: { isIcon?: boolean }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const title = t('rules.title');
  return (
    <>
      {isIcon ? (
        <IconButton
          icon="information-circle-outline"
          color={colors.textSecondary}
          label={title}
          onPress={sheet.onOpen}
        />
      ) : (
        <TextButton label={title} onPress={sheet.onOpen} />
      )}
      <Sheet {...sheet} title={title}>
        <Text color={colors.textSecondary}>{t('rules.summary', { count: PROMOTED })}</Text>
        <Section title={t('rules.earning')}>
          {XP_ACTIONS.map((action) => (
            <ListRow
              key={action}
              title={t(`rules.action.${action}`)}
              trailing={<Pill label={t('common.xpGain', { xp: XP[action] })} color={colors.accent} />}
            />
          ))}
        </Section>
        <Section title={t('rules.prizes')}>
          {SEASON_PRIZES.map(({ from, to, cup }) => (
            <ListRow
              key={from}
              title={t(`trophies.prize.${cup ?? 'rank'}`)}
              leading={<PrizeIcon cup={cup} size={22} />}
              trailing={
                <Pill
                  label={from === to ? t('season.rank', { rank: from }) : t('rules.rankRange', { from, to })}
                />
              }
            />
          ))}
        </Section>
        <Text variant="caption">{t('rules.ties')}</Text>
      </Sheet>
    </>
  );
}
