import { readTypedNumber } from '@movietv/domain/typed-number';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from './form';

interface Props<Typed extends FieldValues, Valid> extends FormFieldProps<Typed, Valid> {
  decimals?: boolean;
  /** Shows a saved 10000 as 10,000. */
  grouped?: boolean;
}

/** A `FormField` whose value is a number, or null while it is empty. The text stays as it was typed. */
export function NumberField<Typed extends FieldValues, Valid>({
  decimals,
  grouped,
  ...props
}: Props<Typed, Valid>): ReactNode {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  const [typed, setTyped] = useState('');
  const read = (text: string): number | null => readTypedNumber(text, { decimals });
  const saved = grouped && value ? Number(value).toLocaleString('en') : String(value ?? '');
  return (
    <FormField
      inputMode={decimals ? 'decimal' : 'numeric'}
      value={Object.is(read(typed), value) ? typed : saved}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      {...props}
    />
  );
}
