export function registerShelf(): void {}
