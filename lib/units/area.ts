import { Big } from 'big.js';

/** Square metres, half up to three decimals and with at least two, as quantities are shown. */
export const writeArea = (mm2: number): string =>
  new Big(mm2.toFixed(3)).div(1e6).toFixed(3, Big.roundHalfUp).replace(/0$/, '');
