/** Browsers have no light haptic. */
export function tick(): void {}
