export function useOfferUpdates(): void {}
