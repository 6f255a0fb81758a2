export function registerSubscriptions(): void {}
