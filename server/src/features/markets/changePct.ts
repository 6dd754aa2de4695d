export const calculateChangePct = (startValue: number, endValue: number) => (endValue / startValue - 1) * 100;
