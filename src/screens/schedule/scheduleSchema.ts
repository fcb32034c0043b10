import * as v from 'valibot';
import type {ScheduleRule} from '../../api/generated/client';
import {UpdateScheduleBody} from '../../api/generated/validation';
import type {AppForm} from '../../hooks/useAppForm';
import {i18n} from '../../i18n';
import {createMoneySchema} from '../../utils/formSchemas';
import {findOverlappingRule} from './weeklyRules';

const {entries} = UpdateScheduleBody;

// The server refuses the same rules. This check exists to name the other range before saving.
function getRuleError(
  rule: ScheduleRule,
  earlierRules: ScheduleRule[],
): string | undefined {
  if (rule.end <= rule.start) {
    return i18n.t('schedule:hours.endNotAfterStart');
  }
  const overlappingRule = findOverlappingRule(earlierRules, rule);
  return (
    overlappingRule && i18n.t('schedule:hours.overlap', {...overlappingRule})
  );
}

const rulesSchema = v.pipe(
  entries.rules,
  v.rawCheck(({dataset, addIssue}) => {
    if (!dataset.typed) {
      return;
    }
    const rules = dataset.value;
    rules.forEach((value, key) => {
      const message = getRuleError(value, rules.slice(0, key));
      if (message) {
        addIssue({
          message,
          path: [{type: 'array', origin: 'value', input: rules, key, value}],
        });
      }
    });
  }),
);

export const scheduleSchema = v.object({
  slotMinutes: entries.slotMinutes,
  feeCentavos: createMoneySchema(entries.feeCentavos),
  modes: entries.modes,
  timezone: v.unwrap(entries.timezone),
  rules: rulesSchema,
});

export type ScheduleForm = AppForm<
  v.InferInput<typeof scheduleSchema>,
  v.InferOutput<typeof scheduleSchema>
>;
