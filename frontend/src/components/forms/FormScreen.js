import { Screen, ScrollBody } from '../layout';
import { SubmitButton } from './SubmitButton';
import { useHasUnsavedChanges, useUnsavedChangesGuard } from './unsavedChanges';

/** A screen that is one form. `onSubmit(values)` awaits the save, then navigates away. */
export const FormScreen = ({ form, submitLabel = 'Save', onSubmit, children, ...screenProps }) => {
  useUnsavedChangesGuard(useHasUnsavedChanges(form));
  return (
    <Screen
      footer={<SubmitButton form={form} title={submitLabel} onSubmit={onSubmit} />}
      {...screenProps}
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
};
