export interface Option<T> {
  value: T;
  label: string;
}

/** What every control that chooses one of several takes. */
export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}
