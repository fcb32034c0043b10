import type {ReactNode} from 'react';
import type {Option} from '../../types/option';
import {BottomSheet, type SheetProps} from '../BottomSheet';
import {DividedRows} from '../DividedRows';
import {RadioRow} from '../RadioRow';

export interface SelectProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface SelectSheetProps<Value> extends SelectProps<Value>, SheetProps {
  title: string;
  subtitle?: string;
}

/** A sheet of radio rows that closes on selection. */
export function SelectSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>): ReactNode {
  return (
    <BottomSheet {...sheetProps}>
      <DividedRows role="radiogroup">
        {options.map(option => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </DividedRows>
    </BottomSheet>
  );
}
