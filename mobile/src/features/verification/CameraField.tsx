import type { IdentityImage } from '@movematch/domain';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldNote, FocusTarget } from '@/forms';
import { useTranslate } from '@/i18n';
import { discardPhoto, takePhoto } from '@/photos';
import { Button, Card, Icon, Text } from '@/ui';
import type { IdentityControl } from './useIdentityForm';

const SHOTS = {
  idImage: { facing: 'back', icon: 'id-card-outline' },
  selfie: { facing: 'front', icon: 'happy-outline' },
} as const;

/** Shows the photo large enough to spot blur or glare before it costs an attempt. */
export function CameraField({ control, name }: { control: IdentityControl; name: IdentityImage }): ReactNode {
  const t = useTranslate();
  const {
    field: { ref, value: uri, onChange },
    fieldState,
  } = useController({ control, name });
  const [idImage, selfie] = useWatch({ control, name: ['idImage', 'selfie'] });

  const capture = async (): Promise<void> => {
    const taken = await takePhoto(SHOTS[name].facing, { for: name, taken: { idImage, selfie } });
    if (!taken) return;
    if (uri) discardPhoto(uri);
    onChange(taken);
  };

  return (
    <FocusTarget ref={ref}>
      <Card>
        <View className="flex-row gap-3">
          <Icon name={uri ? 'checkmark-circle' : SHOTS[name].icon} size={26} colour={uri ? 'good' : 'second'} />
          <View className="flex-1">
            <Text weight="semibold">{t(`verification.${name}.label`)}</Text>
            <Text size="detail" colour="second">
              {t(`verification.${name}.hint`)}
            </Text>
          </View>
        </View>
        {uri ? (
          <View className="h-48 overflow-hidden rounded-md bg-field">
            <Image
              source={{ uri }}
              cachePolicy="none"
              contentFit="contain"
              accessibilityLabel={t(`verification.${name}.label`)}
              style={StyleSheet.absoluteFill}
            />
          </View>
        ) : null}
        <Button
          kind={uri ? 'neutral' : 'secondary'}
          icon="camera-outline"
          label={t(uri ? `verification.${name}.retake` : `verification.${name}.take`)}
          onPress={capture}
        />
        {fieldState.error && <FieldNote error={fieldState.error.message} />}
      </Card>
    </FocusTarget>
  );
}
