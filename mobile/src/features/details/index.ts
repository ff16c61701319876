export { useForgetOldDetails, useSharedDetails, withoutRefused } from './useSharedDetails';
