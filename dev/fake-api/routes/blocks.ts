import type {
  Block,
  BlockCreate,
  BlockPage,
  HolidayList,
  ListBlocksParams,
} from '../../../src/api/generated/client';
import {buildBlock} from '../records/calendar';
import {
  findRecord,
  paginate,
  type FakeRequest,
  type FakeRoutes,
} from '../routing';

export const blockRoutes = {
  'GET /blocks': ({
    account,
    query,
  }: FakeRequest<void, ListBlocksParams>): BlockPage =>
    paginate(account.blocks, query),

  'POST /blocks': ({
    account,
    body: {startsAt, endsAt, reason = null},
  }: FakeRequest<BlockCreate>): Block => {
    const block = buildBlock({startsAt, endsAt, reason});
    account.blocks.push(block);
    return block;
  },

  'GET /blocks/{id}': ({account, params}: FakeRequest): Block =>
    findRecord(account.blocks, params.id),

  'DELETE /blocks/{id}': ({account, params}: FakeRequest): void => {
    const block = findRecord(account.blocks, params.id);
    account.blocks = account.blocks.filter(other => other !== block);
  },

  'GET /holidays': ({account}: FakeRequest): HolidayList => ({
    items: account.holidays.map(holiday => ({
      ...holiday,
      isBlocked: account.blocks.some(
        ({startsAt}) => startsAt === holiday.startsAt,
      ),
    })),
  }),
} satisfies FakeRoutes;
