/** "0.10" or "0.025": at least two decimals, without rounding or a currency symbol. */
export function formatExactPounds(amountGbp: number): string {
  const text = amountGbp.toFixed(2);
  return Number(text) === amountGbp ? text : String(amountGbp);
}
