import type {ReactNode} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {Card} from './Card';
import {DividedRows} from './DividedRows';

/** A card of rows with dividers between them. */
export function ListGroup(props: ViewProps): ReactNode {
  return (
    <Card style={styles.card}>
      <DividedRows {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 0}});
