import { connectSocket } from '../../support/test-socket';

/** A new provider and her patient, each with a ready socket. */
export async function createConversation(server) {
  const staff = await server.createStaff();
  const staffSocket = await connectSocket(server.url, staff);
  const patient = await server.createPatient({ staff });
  // Discards the frame that announces her acceptance of the disclaimer.
  await staffSocket.waitForData('changes.available');
  staffSocket.frames.pop();
  return {
    staff,
    patient,
    patientId: patient.id,
    staffSocket,
    patientSocket: await connectSocket(server.url, patient),
  };
}

export function createNumberedTexts(count, prefix = 'Message') {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}
