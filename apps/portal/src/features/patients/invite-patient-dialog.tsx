import { patientInputSchema } from '@sorrel/contracts';
import type { ReactNode } from 'react';
import { IoPersonAdd } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { useInvitePatientMutation } from '../../api/patients';
import { FormDialog } from '../../components/form-dialog';
import { ContactFields } from '../../forms/contact-fields';
import { useSchemaForm } from '../../forms/use-schema-form';

export function InvitePatientDialog({ onClose }: { onClose: () => void }): ReactNode {
  const navigate = useNavigate();
  const inviteMutation = useInvitePatientMutation();
  const form = useSchemaForm({
    schema: patientInputSchema,
    initialValues: { name: '', email: '' },
    onSubmit: async (input) => {
      const patient = await inviteMutation.mutateAsync(input);
      // Her page reports whether the email was sent.
      await navigate(`/patients/${patient.id}/plan`);
    },
  });

  return (
    <FormDialog
      title="Invite patient"
      description="You can start her plan before she signs in."
      icon={IoPersonAdd}
      form={form}
      submitLabel="Send invitation"
      onClose={onClose}
    >
      <ContactFields
        form={form}
        emailHint="She’ll get a code for the Sorrel app. The email has no health details."
      />
    </FormDialog>
  );
}
