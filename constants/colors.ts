export type Tone = 'good' | 'waiting' | 'bad' | 'neutral';

export interface Palette {
  paper: string;
  card: string;
  raised: string;
  divider: string;
  sand: string;
  border: string;
  ink: string;
  secondInk: string;
  outline: string;
  /** Actions. */
  moss: string;
  onMoss: string;
  mossTint: string;
  /** Decoration only: its contrast is too low for text. */
  clay: string;
  clayTint: string;
  scrim: string;
  /** Drawn over a pressed or hovered surface. */
  pressed: string;
  shadow: string;
  good: string;
  goodTint: string;
  waiting: string;
  waitingTint: string;
  bad: string;
  badTint: string;
  neutral: string;
  neutralTint: string;
}

export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    paper: '#FDFCF8',
    card: '#F9F8F5',
    raised: '#F5F3EE',
    divider: '#F0EBE5',
    sand: '#E6DCCD',
    border: '#DED8CF',
    ink: '#2C2C24',
    secondInk: '#66665E',
    outline: '#8C867A',
    moss: '#5D7052',
    onMoss: '#FDFCF8',
    mossTint: '#ECEEE7',
    clay: '#C18C5D',
    clayTint: '#F5ECE2',
    scrim: 'rgba(44, 44, 36, 0.6)',
    pressed: 'rgba(93, 112, 82, 0.1)',
    shadow: 'rgba(93, 112, 82, 0.22)',
    good: '#4A5B41',
    goodTint: '#E1E4DC',
    waiting: '#84542A',
    waitingTint: '#EBE2D9',
    bad: '#933F35',
    badTint: '#EEDFDB',
    neutral: '#5E5E56',
    neutralTint: '#E4E3DF',
  },
  dark: {
    paper: '#1B1C17',
    card: '#23251E',
    raised: '#292B23',
    divider: '#32342B',
    sand: '#433F31',
    border: '#404337',
    ink: '#F1EFE6',
    secondInk: '#B3B2A5',
    outline: '#85877A',
    moss: '#A9BE9B',
    onMoss: '#1B1C17',
    mossTint: '#2E3328',
    clay: '#C18C5D',
    clayTint: '#31291F',
    scrim: 'rgba(0, 0, 0, 0.65)',
    pressed: 'rgba(169, 190, 155, 0.12)',
    shadow: 'rgba(0, 0, 0, 0.45)',
    good: '#B5CBA6',
    goodTint: '#363D30',
    waiting: '#E3B88A',
    waitingTint: '#3F382C',
    bad: '#F0A79C',
    badTint: '#43342E',
    neutral: '#C2C1B5',
    neutralTint: '#393B33',
  },
};

/** A fax page is black on white in both schemes. */
export const FAX_PAPER_COLOR = '#FFFFFF';
export const FAX_INK_COLOR = '#000000';
