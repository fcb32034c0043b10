import * as v from 'valibot';
import {
  CalculateDeadlineBody,
  CreateDeadlineBody,
} from '../../api/generated/validation';
import {createTextSchema} from '../../utils/formSchemas';

export const deadlineSchema = v.object({
  title: createTextSchema(CreateDeadlineBody.entries.title),
  dueDate: CreateDeadlineBody.entries.dueDate,
  calculation: v.nullable(CalculateDeadlineBody),
});

export type DeadlineValues = v.InferOutput<typeof deadlineSchema>;
