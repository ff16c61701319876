import type { CircleMember } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTranslate } from '@/i18n';
import { Icon, Text } from '@/ui';

const SIZE = { width: 256, height: 236 };
const RADIUS = 80;
const SEAT = { width: 96, height: 76 };
const ARROW = { width: 28, height: 28 };
const RING = { width: RADIUS * 2, height: RADIUS * 2 };

/** A box centred at `radius` from the middle, `turns` of the way round clockwise from the top. */
function at(box: typeof SEAT, turns: number, radius = RADIUS): ViewStyle {
  const angle = turns * 2 * Math.PI;
  const left = (SIZE.width - box.width) / 2 + radius * Math.sin(angle);
  const top = (SIZE.height - box.height) / 2 - radius * Math.cos(angle);
  return { position: 'absolute', left, top, ...box };
}

function Seat({ member, isMe }: { member: CircleMember; isMe: boolean }): ReactNode {
  const t = useTranslate();
  // A picture keeps its size. The sentence beside it says the same, and grows.
  const label = { maxFontSizeMultiplier: 1, numberOfLines: 1, className: 'max-w-full bg-card px-1' };
  return (
    <>
      <View
        className={`h-[40px] w-[40px] items-center justify-center rounded-full ${isMe ? 'bg-action' : 'bg-action-tint'}`}
      >
        <Icon name={member.id ? 'home' : 'person-outline'} size={29} colour={isMe ? 'on-action' : 'action-ink'} />
      </View>
      <Text size="detail" weight="semibold" {...label}>
        {isMe ? t('circles.you') : (member.firstName ?? t('circles.someone'))}
      </Text>
      <Text size="note" colour="second" {...label}>
        {member.home?.suburb}
      </Text>
    </>
  );
}

/** Each arrow is a move into the next home. */
export function CirclePicture({ members }: { members: CircleMember[] }): ReactNode {
  return (
    <View aria-hidden className="self-center" style={{ ...SIZE, marginBottom: members.length === 3 ? -RADIUS / 2 : 0 }}>
      <View className="rounded-full border-2 border-action" style={at(RING, 0, 0)} />
      {members.map((_, place) => {
        const turns = (place + 0.5) / members.length;
        return (
          <View
            key={`arrow ${place}`}
            className="items-center justify-center"
            style={{ ...at(ARROW, turns, RADIUS - 1), transform: [{ rotate: `${turns * 360}deg` }] }}
          >
            <Icon name="caret-forward" size={29} colour="action" />
          </View>
        );
      })}
      {members.map((member, place) => (
        <View key={place} className="items-center" style={at(SEAT, place / members.length)}>
          <Seat member={member} isMe={place === 0} />
        </View>
      ))}
    </View>
  );
}
