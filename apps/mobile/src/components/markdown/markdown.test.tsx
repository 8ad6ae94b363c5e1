import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import '../../i18n';
import { ToastProvider } from '../toast-provider';
import { Markdown } from './markdown';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn().mockResolvedValue({ type: 'opened' }),
}));

function renderMarkdown(source) {
  return renderAsync(<Markdown source={source} />, { wrapper: ToastProvider });
}

test('a hard break inside bold text separates the lines', async () => {
  await renderMarkdown('**Serves 1  \n2 eggs**');

  expect(screen.getByText('Serves 1 2 eggs')).toBeVisible();
});

test('raw HTML stays text', async () => {
  await renderMarkdown('Serve <b>warm</b>');

  expect(screen.getByText('Serve <b>warm</b>')).toBeVisible();
});

test('only an https address becomes a link', async () => {
  await renderMarkdown(
    '[Secure](https://example.com/a) [Plain](http://example.com) [Call](tel:5550100)',
  );

  fireEvent.press(screen.getByRole('link'));

  expect(openBrowserAsync.mock.calls).toEqual([['https://example.com/a']]);
});
