import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { textStyles, tones, type Tone } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, style, ...rest }: Props): ReactElement {
  return <NativeText {...rest} style={[textStyles[variant], tone && { color: tones[tone].color }, style]} />;
}

/** Levels matter in a browser; a phone's screen reader has one kind of heading. */
export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 }): ReactElement {
  return <Text role="heading" aria-level={level} variant="section" {...rest} />;
}
