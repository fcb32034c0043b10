import type {ReactNode} from 'react';
import {AppSwitch, type AppSwitchProps} from './AppSwitch';
import {ListRow, type ListRowProps} from './ListRow';

export type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> &
  Omit<AppSwitchProps, 'label'>;

export function SwitchRow({
  title,
  subtitle,
  leading,
  ...switchProps
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={<AppSwitch label={title} {...switchProps} />}
    />
  );
}
