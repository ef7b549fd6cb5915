import { formatPhone } from '@chalklane/common/phone';
import { studentChangesSchema } from '@chalklane/common/schemas/students';
import { StudentNameField } from '../../../components/batches/StudentNameField';
import { FormSheet, useSchemaForm } from '../../../components/forms';
import { PhoneField } from '../../../components/forms/PhoneField';
import { useToast } from '../../../context/ToastContext';
import { useUpdateStudent } from '../../../hooks/students';

export const EditStudentSheet = ({ student, onClose }) => {
  const { name, phone, isPhoneShared } = student;
  // A shared number is not prefilled: saving would keep it after the learner stops sharing.
  const form = useSchemaForm(studentChangesSchema, {
    name,
    phone: phone && !isPhoneShared ? formatPhone(phone) : '',
  });
  const updateStudent = useUpdateStudent(student);
  const { showToast } = useToast();

  const saveStudent = async (values) => {
    await updateStudent.mutateAsync(values);
    showToast('Student saved');
  };

  return (
    <FormSheet title="Edit student" form={form} onSubmit={saveStudent} onClose={onClose}>
      <StudentNameField form={form} name="name" />
      <PhoneField
        form={form}
        name="phone"
        isOptional
        hint={isPhoneShared && 'Leave this empty to use the number shared in the enquiry'}
      />
    </FormSheet>
  );
};
