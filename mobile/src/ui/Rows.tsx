import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowGroupProps {
  title?: string;
  note?: string;
  children: ReactNode;
}

export function RowGroup({ title, note, children }: RowGroupProps): ReactNode {
  return (
    <View className="gap-2">
      {title && (
        <Text size="label" colour="second" role="heading" aria-level={2} className="px-1">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-md bg-card">
        {Children.toArray(children).map((row, index) => (
          <View key={(row as { key?: string }).key ?? index}>
            {index > 0 && <View className="ml-4 h-px bg-hairline" />}
            {row}
          </View>
        ))}
      </View>
      {note && (
        <Text size="note" colour="quiet" className="px-1">
          {note}
        </Text>
      )}
    </View>
  );
}

interface RowContent {
  label: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
  trailing?: ReactNode;
  /** Under the label, where it takes no width from long or large text. */
  below?: ReactNode;
}

const ROW = 'flex-row items-center gap-3 px-4 py-3';

function RowBody({ label, detail, icon, destructive, trailing, below }: RowContent): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} colour={destructive ? 'danger' : 'second'} />}
      <View className="flex-1">
        <Text colour={destructive ? 'danger' : 'ink'}>{label}</Text>
        {detail ? (
          <Text size="detail" colour="second">
            {detail}
          </Text>
        ) : null}
        {below}
      </View>
      {trailing ? <View className="max-w-[45%]">{trailing}</View> : null}
    </>
  );
}

interface RowProps extends RowContent {
  onPress?: () => unknown;
  /** It does something here, so it has no chevron, which promises another page. */
  isAction?: boolean;
}

export function Row({ onPress, isAction = false, ...content }: RowProps): ReactNode {
  if (!onPress) {
    return (
      <View className={ROW}>
        <RowBody {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={() => void onPress()} className={ROW}>
      <RowBody {...content} />
      {!isAction && <Icon name="chevron-forward" size={18} colour="quiet" />}
    </Touchable>
  );
}

/** The whole row is the switch, which is far easier to hit than a knob. */
export function SwitchRow({
  value,
  onChange,
  ...content
}: RowContent & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} className={ROW}>
      <RowBody {...content} />
      <View
        className={`h-8 w-14 justify-center rounded-full p-1 ${value ? 'items-end bg-action' : 'items-start bg-outline'}`}
      >
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Touchable>
  );
}
