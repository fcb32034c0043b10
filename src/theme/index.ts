export * from './makeStyles';
export * from './palettes';
export * from './tokens';
