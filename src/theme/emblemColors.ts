/** The highlight and shade of an emblem's rim. */
export const emblemColors = {
  iron: ['#A3A9B1', '#4B5058'],
  bronze: ['#E8A671', '#8A4A20'],
  silver: ['#F1F4F8', '#77838F'],
  gold: ['#F8DC85', '#A87813'],
  platinum: ['#A6F2EA', '#1F8F89'],
  diamond: ['#B9DDFF', '#3572D6'],
  master: ['#D6C4FF', '#6D47D1'],
  grandmaster: ['#FFB0A8', '#C0322F'],
  challenger: ['#FFF3C4', '#D98A1C'],
  discipline: ['#8CEBBE', '#12885A'],
  streak: ['#FFC391', '#C75A14'],
} as const;

/** Dark in both themes, since the icon on it takes the rim's highlight. */
export const EMBLEM_CORE_COLOR = '#07080A';

export type EmblemColorName = keyof typeof emblemColors;
