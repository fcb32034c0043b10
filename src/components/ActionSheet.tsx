import type {LucideIcon} from 'lucide-react-native';
import {useRef, type ReactNode} from 'react';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';
import {DividedRows} from './DividedRows';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  /** Runs after the sheet has closed, so it can navigate or present a system picker. */
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends Omit<
  BottomSheetProps,
  'onHidden' | 'layout'
> {
  actions: readonly SheetAction[];
}

export function ActionSheet({
  actions,
  children,
  ...sheetProps
}: ActionSheetProps): ReactNode {
  const selectedActionRef = useRef<SheetAction>(null);

  function selectAction(action: SheetAction): void {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onHidden={runSelectedAction}>
      {children}
      <DividedRows>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            leading={
              <IconTile
                icon={action.icon}
                tone={action.isDestructive ? 'danger' : 'primary'}
              />
            }
            hasChevron={false}
            disabled={action.disabled}
            onPress={() => selectAction(action)}
          />
        ))}
      </DividedRows>
    </BottomSheet>
  );
}
