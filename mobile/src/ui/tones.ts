import type { IconName } from './Icon';
import type { TextColour } from './Text';

export const TONES = {
  neutral: { fill: 'bg-field', colour: 'second', icon: 'information-circle' },
  info: { fill: 'bg-action-tint', colour: 'action-ink', icon: 'information-circle' },
  good: { fill: 'bg-good-tint', colour: 'good', icon: 'checkmark-circle' },
  caution: { fill: 'bg-caution-tint', colour: 'caution', icon: 'warning' },
  danger: { fill: 'bg-danger-tint', colour: 'danger', icon: 'alert-circle' },
} satisfies Record<string, { fill: string; colour: TextColour; icon: IconName }>;

export type Tone = keyof typeof TONES;
