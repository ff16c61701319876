import type { Place } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { openDeviceSettings } from '@/lib';
import { Button, Callout, Text } from '@/ui';
import { PlaceChoices } from './PlaceChoices';
import { findNearbyPlaces, type NearbyOutcome } from './places';

interface NearbyFinderProps {
  isChosen: (place: Place) => boolean;
  onChoose: (place: Place) => void;
}

export function NearbyFinder({ isChosen, onChoose }: NearbyFinderProps): ReactNode {
  const t = useTranslate();
  const [nearby, setNearby] = useState<NearbyOutcome | 'unasked' | 'locating'>('unasked');
  const locate = async (): Promise<void> => {
    setNearby('locating');
    setNearby(await findNearbyPlaces());
  };

  if (Array.isArray(nearby)) {
    const places = nearby.filter((place) => !isChosen(place));
    if (places.length === 0) return <Callout tone="neutral" message={t('profile.areas.allNearbyChosen')} />;
    return (
      <>
        <Text size="label">{t('profile.areas.nearby')}</Text>
        <PlaceChoices label={t('profile.areas.nearby')} places={places} onChoose={onChoose} />
      </>
    );
  }

  return (
    <>
      <Button
        kind="secondary"
        icon="locate"
        label={t('profile.areas.locate')}
        busy={nearby === 'locating'}
        onPress={locate}
      />
      {nearby === 'unasked' || nearby === 'locating' ? (
        <Text size="detail" colour="second">
          {t('profile.areas.locateNote')}
        </Text>
      ) : (
        <Callout isAlert tone="caution" message={t(`profile.areas.${nearby}`)}>
          {nearby === 'denied' && openDeviceSettings && (
            <Button kind="neutral" label={t('common.permission.openSettings')} onPress={openDeviceSettings} />
          )}
        </Callout>
      )}
    </>
  );
}
