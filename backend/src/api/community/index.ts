export function registerCommunity(): void {}
