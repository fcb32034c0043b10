import {
  createContext,
  useContext,
  useEffect,
  useId,
  useRef,
  useSyncExternalStore,
} from 'react';
import {createEmitter} from '../utils/emitter';

/**
 * The sheets that wait to be presented by one parent, in order. iOS drops a modal that is
 * presented while a sibling is still closing, so only the first sheet in the queue shows.
 */
export class SheetQueue {
  private sheetIds: string[] = [];
  private readonly changes = createEmitter<void>();

  getFirstId = (): string | undefined => this.sheetIds[0];

  subscribe = this.changes.subscribe;

  add(sheetId: string): void {
    if (!this.sheetIds.includes(sheetId)) {
      this.setSheetIds([...this.sheetIds, sheetId]);
    }
  }

  remove(sheetId: string): void {
    this.setSheetIds(this.sheetIds.filter(id => id !== sheetId));
  }

  private setSheetIds(sheetIds: string[]): void {
    this.sheetIds = sheetIds;
    this.changes.emit();
  }
}

export const SheetQueueContext = createContext(new SheetQueue());

interface SheetQueueEntry {
  isPresented: boolean;
  /** Call it once the sheet is gone. */
  leaveQueue: () => void;
}

export function useSheetQueue(isVisible: boolean): SheetQueueEntry {
  const sheetId = useId();
  const queue = useContext(SheetQueueContext);
  const isFirst = useSyncExternalStore(
    queue.subscribe,
    () => queue.getFirstId() === sheetId,
  );

  const isPresented = isVisible && isFirst;
  const isOnScreenRef = useRef(false);

  useEffect(() => {
    isOnScreenRef.current ||= isPresented;
    if (isVisible) {
      queue.add(sheetId);
    } else if (!isOnScreenRef.current) {
      // A sheet that was never presented has no closing animation to wait for.
      queue.remove(sheetId);
    }
  }, [isPresented, isVisible, queue, sheetId]);

  useEffect(() => () => queue.remove(sheetId), [queue, sheetId]);

  function leaveQueue(): void {
    isOnScreenRef.current = false;
    queue.remove(sheetId);
  }

  return {isPresented, leaveQueue};
}
