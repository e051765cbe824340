export * from './colors';
export * from './tokens';
export * from './typography';
export * from './useTheme';
