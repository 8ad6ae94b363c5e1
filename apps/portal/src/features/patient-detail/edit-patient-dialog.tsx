import { patientUpdateSchema } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoCreate } from 'react-icons/io5';

import { useUpdatePatientMutation } from '../../api/patients';
import { AllergensInput } from '../../components/allergens-input';
import { FormDialog } from '../../components/form-dialog';
import { showToast } from '../../components/toast';
import { ContactFields } from '../../forms/contact-fields';
import { useSchemaForm } from '../../forms/use-schema-form';
import type { PatientDialogProps } from './patient-dialog-props';

export function EditPatientDialog({ patient, onClose }: PatientDialogProps): ReactNode {
  const updateMutation = useUpdatePatientMutation(patient.id);
  const form = useSchemaForm({
    schema: patientUpdateSchema,
    initialValues: { name: patient.name, email: patient.email, allergens: patient.allergens },
    onSubmit: async (values) => {
      // Sending only edited fields preserves a colleague's concurrent change to the others.
      const editedFields = Object.entries(values).filter(([path]) => form.isDirty(path));
      await updateMutation.mutateAsync(Object.fromEntries(editedFields));
      showToast('Details saved');
      onClose();
    },
  });

  return (
    <FormDialog
      title="Edit details"
      description={patient.name}
      icon={IoCreate}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <ContactFields
        form={form}
        emailHint="A new address signs her out and cancels her codes and passkeys."
      />
      <AllergensInput
        description="You’ll be warned before publishing a meal tagged with one of these."
        {...form.getInputProps('allergens')}
      />
    </FormDialog>
  );
}
