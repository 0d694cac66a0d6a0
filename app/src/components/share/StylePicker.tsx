import { BlurTargetView, BlurView } from 'expo-blur';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { colors, radii, spacing } from '../../theme';
import { Column, Icon, type IconName, Row, Text, Touchable } from '../ui';

const SHARE_STYLES = ['liveAverage', 'rankReveal', 'storyImage'] as const;
export type ShareStyle = (typeof SHARE_STYLES)[number];

const STYLE_ICONS: Record<ShareStyle, IconName> = {
  liveAverage: 'pulse',
  rankReveal: 'podium',
  storyImage: 'image',
};

/** The page colour at 20% and 85% opacity, so that the name is legible over any cover. */
const SCRIM_COLORS = [`${colors.page}33`, `${colors.page}D9`] as const;

interface StylePickerProps {
  /** A media path from an API reply. */
  coverPath: string | null;
  selectedStyle: ShareStyle;
  onSelect: (style: ShareStyle) => void;
}

function StyleCard({
  shareStyle,
  coverPath,
  selectedStyle,
  onSelect,
}: StylePickerProps & { shareStyle: ShareStyle }): ReactNode {
  const { t } = useTranslation();
  const coverUrl = useMediaUrl(coverPath);
  const coverRef = useRef<View>(null);
  const isSelected = shareStyle === selectedStyle;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(shareStyle)}
      style={styles.card}
    >
      <BlurTargetView ref={coverRef} aria-hidden style={StyleSheet.absoluteFill}>
        <Image source={coverUrl} style={StyleSheet.absoluteFill} />
      </BlurTargetView>
      <BlurView
        blurTarget={coverRef}
        blurMethod="dimezisBlurViewSdk31Plus"
        tint="dark"
        intensity={60}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />
      <Column gap="xs" align="center" style={[styles.content, isSelected && styles.selected]}>
        <Icon name={STYLE_ICONS[shareStyle]} color={isSelected ? colors.accent : colors.text} />
        <Text variant="captionStrong" align="center">
          {t(`share.style.${shareStyle}`)}
        </Text>
      </Column>
    </Touchable>
  );
}

export function StylePicker(props: StylePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('share.styleGroup')} gap="sm" align="stretch">
      {SHARE_STYLES.map((shareStyle) => (
        <StyleCard key={shareStyle} {...props} shareStyle={shareStyle} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radii.md, overflow: 'hidden', backgroundColor: colors.inactive },
  content: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
});
