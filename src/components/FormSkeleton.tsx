import {Fragment, type ReactNode} from 'react';
import {radius, sizes} from '../theme';
import {Card} from './Card';
import {Skeleton, SkeletonBlock} from './Skeleton';

/** One card for each entry of `fieldCounts`, with that many labeled fields. */
export function FormSkeleton({
  fieldCounts,
}: {
  fieldCounts: number[];
}): ReactNode {
  return (
    <Skeleton>
      {fieldCounts.map((fieldCount, cardIndex) => (
        <Card key={cardIndex}>
          {Array.from({length: fieldCount}, (_, fieldIndex) => (
            <Fragment key={fieldIndex}>
              <SkeletonBlock width="40%" height={10} />
              <SkeletonBlock
                height={sizes.control}
                borderRadius={radius.control}
              />
            </Fragment>
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}
