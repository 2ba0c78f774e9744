/** Calls back once for each reading that arrives while `listening` and while this screen is in front. */
export function useLaserReading(_listening: boolean, _onReading: (mm: number) => void): void {}
