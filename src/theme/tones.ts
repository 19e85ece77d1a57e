import type { Theme, Tint } from './themes';

export type Tone = 'neutral' | 'primary' | 'accent' | 'success' | 'warning' | 'danger';

export function getToneTint({ colors }: Theme, tone: Tone): Tint {
  return tone === 'neutral'
    ? { foreground: colors.textSecondary, background: colors.surfaceMuted }
    : { foreground: colors[tone], background: colors[`${tone}Muted`] };
}
