import { act, renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import '../i18n';
import { Sheet } from './sheet';
import { SheetProvider } from './sheet-provider';

function StackedSheets({ onCloseForm = jest.fn(), onCloseQuestion = jest.fn(), isAsking = true }) {
  return (
    <SheetProvider>
      <Sheet title="Form" onClose={onCloseForm} />
      {isAsking && <Sheet title="Question" onClose={onCloseQuestion} />}
    </SheetProvider>
  );
}

test('a screen reader reaches only the topmost sheet', async () => {
  await renderAsync(<StackedSheets />);

  expect(screen.getByRole('heading')).toHaveTextContent('Question');
});

test('closing the topmost sheet exposes the one below it', async () => {
  await renderAsync(<StackedSheets />);

  await screen.rerenderAsync(<StackedSheets isAsking={false} />);

  expect(screen.getByRole('heading')).toHaveTextContent('Form');
});

if (Platform.OS === 'android') {
  test('the back button asks only the topmost sheet to close', async () => {
    const onCloseForm = jest.fn();
    const onCloseQuestion = jest.fn();
    await renderAsync(
      <StackedSheets onCloseForm={onCloseForm} onCloseQuestion={onCloseQuestion} />,
    );

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(onCloseQuestion).toHaveBeenCalledTimes(1);
    expect(onCloseForm).not.toHaveBeenCalled();
  });
}
