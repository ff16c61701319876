import '../global.css';

export { RootLayout as default, CrashScreen as ErrorBoundary } from '@/shell';
