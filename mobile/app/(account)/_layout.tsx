export { SignedInStack as default } from '@/shell';
