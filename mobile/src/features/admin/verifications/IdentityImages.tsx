import { IDENTITY_IMAGES, type IdentityImage } from '@movematch/domain';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Button, Skeleton, SkeletonBlock, Text, Touchable, Zoomable } from '@/ui';
import { useIdentityImage, type ImageParams } from './useIdentityImage';

/** Side by side for comparing faces. Either can be opened below at full width, while the other stays in view. */
export function IdentityImages({ verificationId }: { verificationId: string }): ReactNode {
  const t = useTranslate();
  const [enlarged, setEnlarged] = useState<IdentityImage>();
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        {IDENTITY_IMAGES.map((image) => (
          <Thumbnail
            key={image}
            id={verificationId}
            image={image}
            isEnlarged={image === enlarged}
            onPress={() => setEnlarged(image === enlarged ? undefined : image)}
          />
        ))}
      </View>
      {enlarged && (
        <View className="aspect-square overflow-hidden rounded-md bg-black">
          <Zoomable key={enlarged}>
            <Photo id={verificationId} image={enlarged} />
          </Zoomable>
        </View>
      )}
      <Text size="detail" colour="second">
        {t('admin.verifications.compare')}
      </Text>
    </View>
  );
}

function Photo(params: ImageParams): ReactNode {
  const t = useTranslate();
  return (
    <Image
      source={{ uri: useIdentityImage(params).data }}
      cachePolicy="none"
      contentFit="contain"
      allowDownscaling={false}
      accessibilityLabel={t(`verification.${params.image}.label`)}
      style={StyleSheet.absoluteFill}
    />
  );
}

function Thumbnail({
  isEnlarged,
  onPress,
  ...params
}: ImageParams & { isEnlarged: boolean; onPress: () => void }): ReactNode {
  const t = useTranslate();
  const { data: uri, isError, refetch } = useIdentityImage(params);
  const label = t(`verification.${params.image}.label`);
  return (
    <View className="flex-1 gap-1">
      <Text size="label">{label}</Text>
      {uri ? (
        <Touchable
          aria-label={t('admin.verifications.enlarge', { label })}
          aria-expanded={isEnlarged}
          onPress={onPress}
          className={`aspect-square overflow-hidden rounded-md border-2 bg-hairline ${isEnlarged ? 'border-action' : 'border-hairline'}`}
        >
          <Photo {...params} />
        </Touchable>
      ) : isError ? (
        <Button kind="neutral" icon="refresh" label={t('common.retry')} onPress={refetch} className="aspect-square" />
      ) : (
        <Skeleton>
          <SkeletonBlock className="aspect-square rounded-md" />
        </Skeleton>
      )}
    </View>
  );
}
