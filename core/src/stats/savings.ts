import { roundToDecimals } from './units';

const MONEY_SAVED_GBP_PER_KM = 0.3;
const CO2_SAVED_KG_PER_KM = 0.17;
const CALORIES_PER_KG_PER_KM = 0.28;
const DEFAULT_CALORIES_PER_KM = 20;

export interface Savings {
  moneySavedGbp: number;
  co2SavedKg: number;
  calories: number;
}

export function computeSavings(trailKm: number, weightKg: number | null): Savings {
  const caloriesPerKm =
    weightKg === null ? DEFAULT_CALORIES_PER_KM : weightKg * CALORIES_PER_KG_PER_KM;
  return {
    moneySavedGbp: roundToDecimals(trailKm * MONEY_SAVED_GBP_PER_KM, 2),
    co2SavedKg: roundToDecimals(trailKm * CO2_SAVED_KG_PER_KM, 3),
    calories: roundToDecimals(trailKm * caloriesPerKm, 0),
  };
}
