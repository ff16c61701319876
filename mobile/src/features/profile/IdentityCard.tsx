import { displayName } from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/auth';
import { VERIFICATION_LOOKS } from '@/features/verification';
import { useTranslate } from '@/i18n';
import { Avatar, Card, Icon, Tag, Text, Touchable } from '@/ui';

export function IdentityCard(): ReactNode {
  const t = useTranslate();
  const user = useUser();
  const status = user.verificationStatus;
  return (
    <Card flush>
      <Touchable onPress={() => router.push('/verify')} className="flex-row items-center gap-3 p-4">
        <Avatar name={user.firstName} />
        <View className="flex-1 gap-1">
          <Text size="heading">{displayName(user)}</Text>
          <Tag label={t(`profile.summary.verification.${status}`)} {...VERIFICATION_LOOKS[status]} />
          {status !== 'verified' && (
            <Text size="detail" colour="second">
              {t(`profile.summary.verificationHelp.${status}`)}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} colour="quiet" />
      </Touchable>
    </Card>
  );
}
