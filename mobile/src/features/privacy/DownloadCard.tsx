import { APP_NAME, fromLocalDate, privacyRoutes } from '@movematch/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { request, toProblem } from '@/api';
import { useTranslate } from '@/i18n';
import { saveFile } from '@/storage';
import { Button, Card, ProblemBanner, Section, Text } from '@/ui';

// The file holds the member's photos, so on a weak signal it takes as long as an upload.
const TIMEOUT_MS = 120_000;

async function downloadData(): Promise<void> {
  const data = await request(privacyRoutes.exportData, {}, { timeout: TIMEOUT_MS });
  await saveFile(`${APP_NAME}-data-${fromLocalDate(new Date())}.json`, JSON.stringify(data, null, 2), 'json');
}

export function DownloadCard(): ReactNode {
  const t = useTranslate();
  // An action and not a read, so that the export never enters the saved cache.
  const { mutate, isPending, error } = useMutation({ mutationFn: downloadData });
  return (
    <Card>
      <Section title={t('privacy.deletion.copyTitle')}>
        <Text colour="second">{t('privacy.deletion.copy')}</Text>
        <ProblemBanner problem={error && toProblem(error)} />
        <Button
          kind="secondary"
          icon="download-outline"
          label={t('privacy.deletion.download')}
          busy={isPending}
          onPress={() => mutate()}
        />
      </Section>
    </Card>
  );
}
