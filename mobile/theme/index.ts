export type { Colors, Tone } from './colors';
export * from './metrics';
export * from './theme';
export * from './logo';
