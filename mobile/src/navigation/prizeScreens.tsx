export const PRIZE_SCREENS = <></>;
