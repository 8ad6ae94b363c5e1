import { screen } from '@testing-library/react-native';

import { connectSocket } from '../../support/test-socket';
import { pressControl } from './interactions';
import { launchSignedIn } from './launch-app';
import { server } from './server';

export async function sendStaffMessage(patient, text) {
  const socket = await connectSocket(server.url, server.admin);
  await socket.sendMessage({ patientId: patient.id, text });
  socket.webSocket.close();
}

export async function openThread() {
  await pressControl('tab', /^Messages/);
  await screen.findByLabelText('Message your care team');
}

export async function launchEmptyThread(patient) {
  const device = await launchSignedIn(patient);
  await openThread();
  await screen.findByText('No messages yet');
  return device;
}
