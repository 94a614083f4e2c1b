/** One choice of a SegmentedControl, Tabs, ChoiceChips or RadioGroup. */
export interface Option<Value> {
  value: Value;
  label: string;
}

/** A labeled button inside another primitive. */
export interface Action {
  label: string;
  onPress: () => unknown;
}

/** The props of a control in which exactly one option is selected. */
export interface SelectionProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
