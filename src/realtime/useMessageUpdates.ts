export function useMessageUpdates(): void {}
