import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useUser } from '@/auth';
import { Dock } from './Dock';
import { inScreenFrame } from './ScreenFrame';
import { NO_HEADER } from './stacks';

export function TabsLayout(): ReactNode {
  const { hasProfile, role } = useUser();
  if (!hasProfile && role !== 'admin') return <Redirect href="/onboarding" />;
  return (
    <Tabs screenOptions={NO_HEADER} screenLayout={inScreenFrame} tabBar={(props) => <Dock {...props} />}>
      <Tabs.Protected guard={hasProfile}>
        <Tabs.Screen name="matches" />
        <Tabs.Screen name="chats" />
        <Tabs.Screen name="team" />
        <Tabs.Screen name="profile" />
      </Tabs.Protected>
      <Tabs.Protected guard={role === 'admin'}>
        <Tabs.Screen name="admin" />
      </Tabs.Protected>
    </Tabs>
  );
}
