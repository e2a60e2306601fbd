/** A validated form: its value, or a user-facing message for each invalid field. */
export type FormResult<Value, Field extends string> =
  | {value: Value; errors?: undefined}
  | {value?: undefined; errors: Partial<Record<Field, string>>};
