export interface Choice<Value> {
  value: Value;
  label: string;
  /** A second, quieter line. */
  detail?: string;
}
