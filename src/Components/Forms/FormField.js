import {useController} from 'react-hook-form';
import {TextField} from './TextField';

/**
 * Connects a field component to react-hook-form. Only this field re-renders when it changes,
 * and a failed submit focuses the first invalid one, which scrolls it into view.
 */
export function FormField({
  component: Field = TextField,
  control,
  name,
  rules,
  ...props
}) {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
