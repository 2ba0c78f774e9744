import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { lettering, tint, type Lettering, type Tint } from '@/constants/theme';

type Props = TextProps & { as?: Lettering; tone?: Tint };

const USUAL_TONE: Partial<Record<Lettering, Tint>> = { caption: 'textFaint', detail: 'textSoft' };

export function Words({ as = 'body', tone, style, ...text }: Props): ReactNode {
  const color = tint[tone ?? USUAL_TONE[as] ?? 'text'];
  return <Text maxFontSizeMultiplier={1.6} {...text} style={[lettering[as], { color }, style]} />;
}

/** Why something was refused, read out as it appears. */
export function FaultText({ children }: { children?: string }): ReactNode {
  return children ? (
    <Words as="detail" tone="fault" role="alert" aria-live="polite">
      {children}
    </Words>
  ) : null;
}
