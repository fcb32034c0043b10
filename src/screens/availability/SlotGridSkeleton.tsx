import type {ReactNode} from 'react';
import {Card} from '../../components/Card';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {radius, sizes} from '../../theme';
import {SLOT_HEIGHT} from './SlotBox';
import {SlotGrid} from './SlotGrid';

interface SlotGridSkeletonProps {
  dayCount: number;
  isPadded?: boolean;
}

const SLOT_COUNT = 7;

export function SlotGridSkeleton({
  dayCount,
  isPadded,
}: SlotGridSkeletonProps): ReactNode {
  return (
    <Skeleton isPadded={isPadded}>
      <SkeletonBlock height={sizes.touchTarget} borderRadius={radius.control} />
      <SkeletonBlock width="60%" />
      {Array.from({length: dayCount}, (_day, dayIndex) => (
        <Card key={dayIndex}>
          <SkeletonBlock width={120} />
          <SlotGrid>
            {Array.from({length: SLOT_COUNT}, (_slot, slotIndex) => (
              <SkeletonBlock key={slotIndex} height={SLOT_HEIGHT} />
            ))}
          </SlotGrid>
        </Card>
      ))}
    </Skeleton>
  );
}
