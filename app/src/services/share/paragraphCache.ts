/** Lays out each distinct text once. Paragraphs, unlike `drawText`, shape every script and fall back by font. */
import { FontWeight, Skia, type SkParagraph, TextAlign } from '@shopify/react-native-skia';
import { colors } from '../../theme';
import type { BrandAssets } from '../interfaces/shareServices';

const LINE_HEIGHT = 1.2;
const TEXT_ALIGNMENTS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };

export interface TextStyle {
  size: number;
  color?: string;
  isBold?: boolean;
  /** Uses equal-width digits, for numbers that change or align in a column. */
  isFigure?: boolean;
  align?: keyof typeof TEXT_ALIGNMENTS;
  letterSpacing?: number;
  /** Longer text ends in an ellipsis. The default is 1. */
  maxLines?: number;
}

export interface ParagraphCache {
  getParagraph: (text: string, width: number, style: TextStyle) => SkParagraph;
  dispose: () => void;
}

function buildParagraph(text: string, style: TextStyle, assets: BrandAssets): SkParagraph {
  const { color = colors.text, align = 'left', letterSpacing = 0, maxLines = 1 } = style;
  const paragraphStyle = { textAlign: TEXT_ALIGNMENTS[align], maxLines, ellipsis: '…' };
  // On a phone, Skia throws on a style property that is present but undefined.
  return Skia.ParagraphBuilder.Make(paragraphStyle, assets.fontProvider)
    .pushStyle({
      color: Skia.Color(color),
      fontFamilies: assets.fontFamilies,
      fontSize: style.size,
      fontStyle: { weight: style.isBold ? FontWeight.ExtraBold : FontWeight.Medium },
      fontFeatures: [{ name: 'tnum', value: style.isFigure ? 1 : 0 }],
      heightMultiplier: LINE_HEIGHT,
      letterSpacing,
    })
    .addText(text)
    .build();
}

export function createParagraphCache(assets: BrandAssets): ParagraphCache {
  const paragraphs = new Map<string, SkParagraph>();
  return {
    getParagraph(text, width, style) {
      const key = JSON.stringify([text, width, style]);
      let paragraph = paragraphs.get(key);
      if (!paragraph) {
        paragraph = buildParagraph(text, style, assets);
        paragraph.layout(width);
        paragraphs.set(key, paragraph);
      }
      return paragraph;
    },
    dispose: () => paragraphs.forEach((paragraph) => paragraph.dispose()),
  };
}
