export { Stack } from 'expo-router';
export { Tabs } from 'expo-router/js-tabs';
