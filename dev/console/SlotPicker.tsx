import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {
  listDirectorySlots,
  type PublicLawyer,
} from '../../src/api/generated/client';
import {QueryList} from './controls';
import {formatInstant} from './labels';

/** Adds the chosen instant to the enclosing form as `startsAt`. */
export function SlotPicker({lawyer}: {lawyer: PublicLawyer}): ReactElement {
  const [chosenDay, setChosenDay] = useState<string>();
  const slotsQuery = useQuery({
    queryKey: ['slots', lawyer.id],
    queryFn: () => listDirectorySlots(lawyer.id),
    select: ({items}) =>
      items.map(({startsAt}) => ({
        startsAt,
        day: formatInstant(startsAt, lawyer.timezone, 'ddd D'),
        time: formatInstant(startsAt, lawyer.timezone, 'HH:mm'),
      })),
  });
  const days = [...new Set(slotsQuery.data?.map(slot => slot.day))];
  const activeDay = days.find(day => day === chosenDay) ?? days[0];

  return (
    <QueryList
      query={slotsQuery}
      emptyText="No free slots. Sign in as this lawyer and set working hours.">
      {slots => (
        <>
          <div className="day-strip" role="group" aria-label="Day">
            {days.map(day => (
              <button
                key={day}
                type="button"
                className="choice"
                aria-pressed={day === activeDay}
                onClick={() => setChosenDay(day)}>
                {day}
              </button>
            ))}
          </div>
          <div className="inline" role="radiogroup" aria-label="Time">
            {slots
              .filter(slot => slot.day === activeDay)
              .map(({startsAt, time}) => (
                <input
                  key={startsAt}
                  required
                  type="radio"
                  className="slot"
                  name="startsAt"
                  value={startsAt}
                  aria-label={time}
                />
              ))}
          </div>
        </>
      )}
    </QueryList>
  );
}
