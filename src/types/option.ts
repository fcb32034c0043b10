/** One choice of a segmented control, radio group or select field. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}
