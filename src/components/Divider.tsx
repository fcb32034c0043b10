import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../theme';

interface DividerProps {
  orientation?: 'horizontal' | 'vertical';
}

export function Divider({orientation = 'horizontal'}: DividerProps): ReactNode {
  const styles = useStyles();
  return <View style={styles[orientation]} />;
}

const useStyles = makeStyles(colors => ({
  horizontal: {height: 1, backgroundColor: colors.border},
  vertical: {width: 1, alignSelf: 'stretch', backgroundColor: colors.border},
}));
