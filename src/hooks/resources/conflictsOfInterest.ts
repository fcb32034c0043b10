import {useQuery} from '@tanstack/react-query';
import {
  findConflictsOfInterest,
  type ConflictsOfInterest,
} from '../../api/generated/client';
import {useDebouncedValue} from '../useDebouncedValue';

const NO_CONFLICTS: ConflictsOfInterest = {clients: [], cases: []};

/** Returns the clients and the opposing parties that match a name while it is typed. */
export function useConflictsOfInterest(nameText: string): ConflictsOfInterest {
  const name = useDebouncedValue(nameText.trim());
  const {data = NO_CONFLICTS} = useQuery({
    queryKey: ['conflictsOfInterest', name],
    queryFn: ({signal}) => findConflictsOfInterest({name}, {signal}),
    enabled: name !== '',
    meta: {isTransient: true},
  });
  return data;
}
