import type {Agenda} from '../../../src/api/generated/client';
import {getLocalDate} from '../../../src/utils/dates';
import type {FakeRequest, FakeRoutes} from '../routing';
import {listDeadlines} from './deadlines';
import {listHearings} from './hearings';

export const agendaRoutes = {
  'GET /agenda': ({account, now}: FakeRequest): Agenda => {
    const {timezone} = account.profile;
    const today = getLocalDate(now.getTime(), timezone);
    return {
      hearings: listHearings(account).filter(
        ({startsAt}) => getLocalDate(startsAt, timezone) >= today,
      ),
      deadlines: listDeadlines(account, now).filter(
        ({completedAt}) => completedAt === null,
      ),
    };
  },
} satisfies FakeRoutes;
