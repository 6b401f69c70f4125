import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeIssue } from '@/strings/describe-error';
import { TextField, type TextFieldProps } from './text-field';

/** A form that is checked by the schema that the server uses. */
export function useSchemaForm<Typed extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): UseFormReturn<Typed, unknown, Valid> {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues });
}

export interface FormFieldProps<Typed extends FieldValues, Valid> extends TextFieldProps {
  control: Control<Typed, unknown, Valid>;
  name: FieldPath<Typed>;
}

/** A text field of such a form, with its error beside it. */
export function FormField<Typed extends FieldValues, Valid>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Typed, Valid>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}
