import { screen, waitFor } from '@testing-library/react-native';
import { foregroundApp, launchApp, launchSignedIn, restartApp, server, setUpServer } from './support';
setUpServer();
test('welcome', async () => { await launchApp(); await screen.findByText('I have an invitation'); });
test('in', async () => { const d = await launchSignedIn(await server.createPatient()); await screen.findAllByText('Today'); expect(d.network.requests).toEqual(['GET /me/changes']); await restartApp(d); await screen.findAllByText('Today'); await foregroundApp(); await waitFor(()=>expect(d.network.requests).toHaveLength(3)); });
