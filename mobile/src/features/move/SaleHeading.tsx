import { formatAud, formatDate, type Sale } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HomeThumb } from '@/features/chat';
import { useTranslate } from '@/i18n';
import { memberName } from '@/lib';
import { homeTitle, IconLine, Text } from '@/ui';

/** The home, the terms and the other party. */
export function SaleHeading({ sale: { home, terms, role, other, isBlocked } }: { sale: Sale }): ReactNode {
  const t = useTranslate();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        {home && <HomeThumb home={home} />}
        <View className="flex-1">
          {terms && <Text size="title">{formatAud(terms.amountAud)}</Text>}
          <Text weight="medium">{home ? homeTitle(home) : t('move.sale.unavailable')}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {!isBlocked && <IconLine icon="person-outline" text={t(`move.sale.${role}`, { name: memberName(other) })} />}
        {terms && (
          <IconLine icon="calendar-outline" text={t('move.sale.settles', { date: formatDate(terms.settlementDate) })} />
        )}
      </View>
    </View>
  );
}
