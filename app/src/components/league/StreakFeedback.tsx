import { flameLevel } from '@runback/core/streak';
import { t } from 'i18next';
import { playSuccessHaptic } from '../../services/haptics';
import { showToast } from '../../services/toasts';
import { PulsingFlame } from '../person/StreakFlame';

/** Announces the first visit of a day with a toast and a haptic. */
export function showStreakFeedback(streak: number): void {
  const hasNewColor = flameLevel(streak) > flameLevel(streak - 1);
  playSuccessHaptic();
  showToast(
    t(hasNewColor ? 'streaks.newColor' : 'streaks.extended', { count: streak }),
    <PulsingFlame streak={streak} size={24} />,
  );
}
