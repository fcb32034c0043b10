import {useState, type ReactElement} from 'react';
import type {DateTimeDialogProps} from '../../../src/adapters/types';

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

function OpenDialog({
  mode,
  title,
  value: initialValue,
  minimumDate,
  maximumDate,
  minuteInterval = 1,
  onConfirm,
  onDismiss,
}: DateTimeDialogProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <dialog
      ref={showModal}
      className="system-dialog"
      aria-label="System picker"
      onCancel={onDismiss}>
      <form action={() => onConfirm(value)}>
        <label>
          {title}
          <input
            required
            type={mode}
            value={value}
            min={minimumDate}
            max={maximumDate}
            step={mode === 'time' ? minuteInterval * 60 : 1}
            onChange={event => setValue(event.target.value)}
          />
        </label>
        <footer>
          <button type="button" onClick={onDismiss}>
            Cancel
          </button>
          <button>OK</button>
        </footer>
      </form>
    </dialog>
  );
}

/** Stands in for the system's date and time pickers with the browser's inputs. */
export function DateTimeDialog(
  props: DateTimeDialogProps,
): ReactElement | null {
  return props.isVisible ? <OpenDialog {...props} /> : null;
}
