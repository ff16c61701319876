import { accountRoutes } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useRead } from '@/api';
import { useTranslate } from '@/i18n';
import { openAddress } from './openAddress';
import { Row } from './Rows';

function linkTo(contact: string): string | undefined {
  if (/^\S+@\S+$/.test(contact)) return `mailto:${contact}`;
  return /^[\d\s+()-]+$/.test(contact) ? `tel:${contact.replace(/[^\d+]/g, '')}` : undefined;
}

/** How to reach the operator's staff, for a `RowGroup`. */
export function SupportRow(): ReactNode {
  const t = useTranslate();
  const { data, error, isPaused, isFetching, refetch } = useRead(accountRoutes.service);
  const row = { icon: 'help-buoy-outline', label: t('common.support.contact') } as const;
  if (!data) {
    if (isPaused) return <Row {...row} detail={t('common.support.offline')} />;
    if (isFetching || !error) return <Row {...row} detail={t('common.loading')} />;
    return <Row {...row} isAction detail={t('common.support.failed')} onPress={refetch} />;
  }
  const contact = data.supportContact;
  if (!contact) return <Row {...row} detail={t('common.support.none')} />;
  const link = linkTo(contact);
  return <Row {...row} detail={contact} onPress={link ? () => openAddress(link, contact) : undefined} />;
}
