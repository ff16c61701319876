import { formatAudShort, groupDigits, type HomeFacts, type ValueBand } from '@movematch/domain';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n, useTranslate } from '@/i18n';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** "Villa in Cottesloe" */
export function homeTitle({ type, suburb }: Pick<HomeFacts, 'type' | 'suburb'>): string {
  return i18n.t('common.home.inSuburb', { type: i18n.t(`common.home.type.${type}`), suburb });
}

/** "$800k to $900k" */
export function bandText({ minAud, maxAud }: ValueBand): string {
  const to = formatAudShort(maxAud);
  return minAud === 0
    ? i18n.t('common.home.bandUnder', { to })
    : i18n.t('common.home.band', { from: formatAudShort(minAud), to });
}

/** A short line of text led by an icon. */
export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={icon} size={18} />
      </View>
      <Text size="label" weight="regular" colour="second" className="min-w-0 shrink">
        {text}
      </Text>
    </View>
  );
}

export function HomeFactsRow({
  home,
}: {
  home: Pick<HomeFacts, 'type' | 'beds' | 'baths' | 'cars' | 'landSqm'>;
}): ReactNode {
  const t = useTranslate();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {home.type !== 'land' && (
        <>
          <IconLine icon="bed-outline" text={t('common.home.beds', { count: home.beds })} />
          <IconLine icon="water-outline" text={t('common.home.baths', { count: home.baths })} />
          <IconLine icon="car-outline" text={t('common.home.cars', { count: home.cars })} />
        </>
      )}
      {home.landSqm ? (
        <IconLine icon="resize-outline" text={t('common.home.land', { size: groupDigits(home.landSqm) })} />
      ) : null}
    </View>
  );
}
