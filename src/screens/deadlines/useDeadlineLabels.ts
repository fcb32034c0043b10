import {useTranslation} from 'react-i18next';
import type {DeadlineItem} from '../../api/generated/client';
import type {TagProps} from '../../components/Tag';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {getDeadlineStatus} from './deadlineStatus';

interface DeadlineLabels {
  tag: TagProps;
  /** "Vence el jueves 11 de febrero" */
  dueLabel: string;
  /** "Vence el jue 11 feb" */
  shortDueLabel: string;
}

export function useDeadlineLabels(deadline: DeadlineItem): DeadlineLabels {
  const {t} = useTranslation('deadlines');
  const {today, formatCalendarDate, formatShortDate} = useDateFormatter();
  const {name, tone, dayCount} = getDeadlineStatus(deadline, today);
  const dueKey = name === 'completed' || name === 'overdue' ? name : 'pending';

  return {
    tag: {label: t(`status.${name}`, {count: dayCount}), tone},
    dueLabel: t(`due.${dueKey}`, {date: formatCalendarDate(deadline.dueDate)}),
    shortDueLabel: t(`due.${dueKey}`, {
      date: formatShortDate(deadline.dueDate),
    }),
  };
}
