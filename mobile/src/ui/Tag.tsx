import { type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { LARGEST_BAR_SCALE } from './textScale';
import { TONES, type Tone } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status in small capitals. */
export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const { fill, colour } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2 py-1 ${fill}`}>
      {icon && <Icon name={icon} size={13} colour={colour} />}
      <Text size="tag" colour={colour} className="shrink">
        {label}
      </Text>
    </View>
  );
}

const MOST_SHOWN = 99;

/** Draws nothing for zero. The control that holds it should say the count in its own label. */
export function CountDot({ count }: { count: number }): ReactNode {
  if (count <= 0) return null;
  return (
    <View aria-hidden className="min-h-5 min-w-5 items-center justify-center rounded-full bg-action px-1.5">
      <Text size="tag" colour="on-action" maxFontSizeMultiplier={LARGEST_BAR_SCALE}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
