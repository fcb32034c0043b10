import {queryOptions} from '@tanstack/react-query';
import {getAgenda} from './generated/client';

/** Upcoming hearings and incomplete deadlines. Screens and reminders share it. */
export const agendaQuery = queryOptions({
  queryKey: ['agenda', 'list'],
  queryFn: ({signal}) => getAgenda({signal}),
});
