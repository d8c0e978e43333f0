// The header colours are JSON because app.config.ts, which can't import TypeScript, needs them too.
import brand from './brand.json';

/** What a colour means. Each has an ink, a tint to set it on, and an edge for that tint. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

interface ToneColors {
  ink: string;
  tint: string;
  edge: string;
}

export interface Colors {
  page: string;
  surface: string;
  border: string;
  text: string;
  secondary: string;
  muted: string;
  /** Text on a fill of any tone's ink. */
  onInk: string;
  header: string;
  onHeader: string;
  onHeaderMuted: string;
  headerButton: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_COLORS: Colors = {
  page: '#FAFAFA',
  surface: '#FFFFFF',
  border: '#E0E0E0',
  text: '#212121',
  secondary: '#424242',
  muted: '#616161',
  onInk: '#FFFFFF',
  header: brand.light,
  onHeader: '#FFFFFF',
  onHeaderMuted: '#CFE5F7',
  headerButton: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  tones: {
    primary: { ink: '#01589F', tint: '#E3F2FD', edge: '#B5D7F2' },
    success: { ink: '#2A752E', tint: '#E8F5E9', edge: '#B7DDB9' },
    warning: { ink: '#A84B00', tint: '#FFF3E0', edge: '#F5D3A0' },
    danger: { ink: '#C62828', tint: '#FFEBEE', edge: '#F5C0C6' },
    neutral: { ink: '#555555', tint: '#F0F0F0', edge: '#DADADA' },
  },
};

export const DARK_COLORS: Colors = {
  page: '#121212',
  surface: '#1E1E1E',
  border: '#353535',
  text: '#F2F2F2',
  secondary: '#D4D4D4',
  muted: '#ABABAB',
  onInk: '#0A1412',
  header: brand.dark,
  onHeader: '#F2F2F2',
  onHeaderMuted: '#A9D3CC',
  headerButton: '#08231F',
  scrim: 'rgba(0, 0, 0, 0.7)',
  tones: {
    primary: { ink: '#00BFA5', tint: '#12332E', edge: '#1D524A' },
    success: { ink: '#81C784', tint: '#1A2B1C', edge: '#2E4C31' },
    warning: { ink: '#FFB74D', tint: '#322612', edge: '#5A431B' },
    danger: { ink: '#FF8A80', tint: '#361B1B', edge: '#5F2D2B' },
    neutral: { ink: '#C4C4C4', tint: '#2A2A2A', edge: '#404040' },
  },
};
