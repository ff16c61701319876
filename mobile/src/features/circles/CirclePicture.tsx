import type { CircleMember } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTranslate } from '@/i18n';
import { Icon, Text } from '@/ui';

const RADIUS = 90;
const DISC = 44;
const ARROW = 30;
const SEAT_WIDTH = 124;
const WIDTH = 256;
const CENTRE_Y = RADIUS + DISC / 2;
/** A fourth member sits at the foot of the ring. Arrows stand, in turns from the top, where no name is. */
const SHAPES = {
  three: { height: CENTRE_Y + RADIUS + 20, arrows: [1 / 6, 1 / 2, 5 / 6] },
  four: { height: CENTRE_Y + RADIUS + 60, arrows: [0.125, 0.41, 0.59, 0.875] },
};

/** A box whose top square of `height` is centred on the ring, `turns` of the way round clockwise from the top. */
function onRing(turns: number, width: number, height: number, radius = RADIUS): ViewStyle {
  const angle = turns * 2 * Math.PI;
  const left = (WIDTH - width) / 2 + radius * Math.sin(angle);
  return { position: 'absolute', left, top: CENTRE_Y - height / 2 - radius * Math.cos(angle), width };
}

// A picture keeps its size. The words beside it say the same, and grow.
const LABEL = { maxFontSizeMultiplier: 1, numberOfLines: 1, className: 'max-w-full bg-card px-1' };

function Seat({ member, isMe }: { member: CircleMember; isMe: boolean }): ReactNode {
  const t = useTranslate();
  return (
    <>
      <View
        className={`items-center justify-center rounded-full ${isMe ? 'bg-action' : 'bg-action-tint'}`}
        style={{ width: DISC, height: DISC }}
      >
        <Icon name={member.id ? 'home' : 'person-outline'} size={29} colour={isMe ? 'on-action' : 'action-ink'} />
      </View>
      <Text size="detail" weight="semibold" {...LABEL}>
        {isMe ? t('circles.you') : (member.firstName ?? t('circles.someone'))}
      </Text>
      <Text size="note" colour="second" {...LABEL}>
        {member.home?.suburb}
      </Text>
    </>
  );
}

/** Each arrow is a move into the next home. */
export function CirclePicture({ members }: { members: CircleMember[] }): ReactNode {
  const { height, arrows } = members.length === 3 ? SHAPES.three : SHAPES.four;
  const ring = { ...onRing(0, RADIUS * 2, RADIUS * 2, 0), height: RADIUS * 2 };
  return (
    <View aria-hidden className="self-center" style={{ width: WIDTH, height }}>
      <View className="rounded-full border-2 border-action-tint" style={ring} />
      {members.map((member, place) => (
        <View key={place} className="items-center" style={onRing(place / members.length, SEAT_WIDTH, DISC)}>
          <Seat member={member} isMe={place === 0} />
        </View>
      ))}
      {arrows.map((turns) => (
        <View
          key={turns}
          className="items-center justify-center"
          style={{
            ...onRing(turns, ARROW, ARROW, RADIUS - 1),
            height: ARROW,
            transform: [{ rotate: `${turns * 360}deg` }],
          }}
        >
          <Icon name="arrow-forward" size={29} colour="action" />
        </View>
      ))}
    </View>
  );
}
