import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** The props that bind a component to a form field whose value has the type `Value`. */
export interface FieldBinding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}
