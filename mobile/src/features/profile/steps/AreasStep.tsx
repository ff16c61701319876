import { AREA_RADIUS_KM, MAX_WANTED_AREAS, placeLabel, placeSchema, type Place } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { FieldNote, TextBox } from '@/forms';
import { useTranslate } from '@/i18n';
import { Card, Icon, IconButton, Text } from '@/ui';
import { listError } from './listError';
import { NearbyFinder } from './NearbyFinder';
import { PlaceChoices, PlaceResults, SUBURB_INPUT } from './PlaceChoices';
import type { StepProps } from './stepForm';

export function AreasStep({ form: { control, getValues } }: StepProps): ReactNode {
  const t = useTranslate();
  const {
    field: { ref: searchRef, value: text, onChange: setText },
    fieldState: search,
  } = useController({ control, name: 'areaSearch' });
  const { field, fieldState } = useController({ control, name: 'wantedAreas' });
  // Areas are only ever picked from a list, so they are never half typed.
  const areas = field.value as Place[];
  const homePlace = placeSchema.safeParse(getValues('ownedProperty')).data;
  const error = search.error?.message ?? listError(fieldState.error);
  const max = MAX_WANTED_AREAS;

  const isChosen = (place: Place): boolean => areas.some((area) => placeLabel(area) === placeLabel(place));
  const add = (place: Place): void => {
    if (!isChosen(place)) field.onChange([...areas, place]);
    setText('');
    Keyboard.dismiss();
  };

  return (
    <Card>
      <Text colour="second">{t('profile.areas.intro', { max, km: AREA_RADIUS_KM })}</Text>
      {areas.length > 0 && (
        <View className="gap-2">
          <Text size="label" role="status">
            {t('profile.areas.chosen', { number: areas.length, max })}
          </Text>
          {areas.map((area) => (
            <ChosenArea
              key={placeLabel(area)}
              area={area}
              onRemove={() => field.onChange(areas.filter((other) => other !== area))}
            />
          ))}
        </View>
      )}
      {areas.length >= max ? (
        <FieldNote error={error} hint={t('profile.areas.full', { max })} />
      ) : (
        <>
          <TextBox
            ref={(box) => {
              searchRef(box);
              field.ref(box);
            }}
            label={t('profile.areas.search')}
            value={text}
            onChangeText={setText}
            error={error}
            {...SUBURB_INPUT}
          />
          <PlaceResults text={text} onChoose={add} />
          <NearbyFinder isChosen={isChosen} onChoose={add} />
          {homePlace && areas.length === 0 && text === '' && (
            <>
              <Text size="label">{t('profile.areas.stayNear')}</Text>
              <PlaceChoices label={t('profile.areas.stayNear')} places={[homePlace]} onChoose={add} />
            </>
          )}
        </>
      )}
    </Card>
  );
}

function ChosenArea({ area, onRemove }: { area: Place; onRemove: () => void }): ReactNode {
  const t = useTranslate();
  const place = placeLabel(area);
  return (
    <View className="flex-row items-center gap-2 rounded-md bg-action-tint py-0.5 pl-3 pr-1">
      <Icon name="location" size={20} colour="action-ink" />
      <Text weight="medium" className="flex-1">
        {place}
      </Text>
      <IconButton icon="close" colour="action-ink" label={t('profile.areas.remove', { place })} onPress={onRemove} />
    </View>
  );
}
