import { renderAsync, screen } from '@testing-library/react-native';

import { Markdown } from './markdown';

test('a hard break inside bold text separates the lines', async () => {
  await renderAsync(<Markdown source={'**Serves 1  \n2 eggs**'} />);

  expect(screen.getByText('Serves 1 2 eggs')).toBeVisible();
});
