export function useNotices(): void {}
