import { roundToDecimals } from './units';

// Constructing Intl.NumberFormat is slow on Hermes, so there is one per decimal count.
const numberFormats: Intl.NumberFormat[] = [];

export function formatNumber(value: number, decimalCount = 0): string {
  numberFormats[decimalCount] ??= new Intl.NumberFormat('en-GB', {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
  return numberFormats[decimalCount].format(roundToDecimals(value, decimalCount));
}

/** "£500" or "£6.84" */
export function formatMoney(amountGbp: number): string {
  return `£${formatNumber(amountGbp, Number.isInteger(amountGbp) ? 0 : 2)}`;
}
