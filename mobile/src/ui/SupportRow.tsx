import { accountRoutes } from '@movematch/domain';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api';
import { Row } from './Rows';

function linkTo(contact: string): string | undefined {
  if (/^\S+@\S+$/.test(contact)) return `mailto:${contact}`;
  return /^[\d\s+()-]+$/.test(contact) ? `tel:${contact.replace(/[^\d+]/g, '')}` : undefined;
}

/** How to reach the operator's staff, for a `RowGroup`. */
export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const contact = useRead(accountRoutes.service).data?.supportContact;
  const link = contact ? linkTo(contact) : undefined;
  return (
    <Row
      icon="help-buoy-outline"
      label={t('common.support.contact')}
      detail={contact ?? t('common.support.none')}
      onPress={link ? () => openURL(link) : undefined}
    />
  );
}
