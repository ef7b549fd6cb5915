import { useController } from 'react-hook-form';
import { SwitchRow } from '../ui';

export const SwitchField = ({ form, name, ...props }) => {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
};
