export { CrashScreen, NotFoundScreen } from './fallbacks';
export { RootLayout } from './RootLayout';
export { PlainStack, SignedInStack } from './stacks';
export { StartRedirect } from './StartRedirect';
export { TabsLayout } from './TabsLayout';
