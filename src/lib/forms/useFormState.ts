import { useState } from 'react';
import type { z } from 'zod';

type FieldErrors<Values> = Partial<Record<keyof Values, string>>;
type FieldProps<Value> = { value: Value; error?: string; onChangeText: (value: Value) => void };

export type FormControls = {
  /** `closed` follows a successful save, or `closeForm`. */
  status: 'editing' | 'saving' | 'saveFailed' | 'closed';
  isDirty: boolean;
  firstError: string | undefined;
  submitForm: () => void;
  closeForm: () => void;
};

export type FormState<Values> = FormControls & {
  values: Values;
  errors: FieldErrors<Values>;
  /** Sets the given fields and clears their errors. */
  changeValues: (changes: Partial<Values>) => void;
  getFieldProps: <Name extends keyof Values>(name: Name) => FieldProps<Values[Name]>;
};

type FormOptions<Values, Output> = {
  initialValues: Values;
  schema: z.ZodType<Output>;
  onSubmit: (output: Output) => Promise<void>;
};

function getFieldErrors<Values>({ issues }: z.ZodError): FieldErrors<Values> {
  const errors: FieldErrors<Values> = {};
  for (const { path, message } of issues) errors[path[0] as keyof Values] ??= message;
  return errors;
}

/** Holds a form's input as it was typed, and validates it with `schema` on submit. */
export function useFormState<Values extends object, Output>(
  options: FormOptions<Values, Output>,
): FormState<Values> {
  const [initialValues] = useState(options.initialValues);
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<FieldErrors<Values>>({});
  const [status, setStatus] = useState<FormControls['status']>('editing');

  function changeValues(changes: object): void {
    const clearedErrors = Object.fromEntries(Object.keys(changes).map((name) => [name, undefined]));
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) => ({ ...current, ...clearedErrors }));
  }

  function submitForm(): void {
    const result = options.schema.safeParse(values);
    setErrors(result.success ? {} : getFieldErrors(result.error));
    if (!result.success) return;
    setStatus('saving');
    options.onSubmit(result.data).then(
      () => setStatus('closed'),
      (error) => {
        console.warn('Saving a form failed', error);
        setStatus('saveFailed');
      },
    );
  }

  return {
    values,
    errors,
    status,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    firstError: Object.values<string | undefined>(errors).find(Boolean),
    changeValues,
    getFieldProps: (name) => ({
      value: values[name],
      error: errors[name],
      onChangeText: (value) => changeValues({ [name]: value }),
    }),
    submitForm,
    closeForm: () => setStatus('closed'),
  };
}
