import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';

const BAR_HEIGHTS = [64, 88, 76, 112, 56, 100];

export function IncomeSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card style={styles.figures}>
        <SkeletonBlock width="30%" height={44} />
        <SkeletonBlock width="30%" height={44} />
      </Card>
      <Card>
        <SkeletonBlock width={120} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map(height => (
            <SkeletonBlock key={height} width="13%" height={height} />
          ))}
        </View>
      </Card>
      <Card>
        <SkeletonBlock height={40} />
        <SkeletonBlock height={40} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', justifyContent: 'space-around'},
  bars: {
    height: 140,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
