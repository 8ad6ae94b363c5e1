import { act, renderAsync, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import '../i18n';
import { Sheet } from './sheet';
import { SheetProvider } from './sheet-provider';
import { ToastProvider, useToast } from './toast-provider';

function Providers({ children }) {
  return (
    <ToastProvider>
      <SheetProvider>{children}</SheetProvider>
    </ToastProvider>
  );
}

function renderWithProviders(element) {
  return renderAsync(element, { wrapper: Providers });
}

function ScreenWithToast({ isSheetOpen }) {
  const showToast = useToast();
  useEffect(() => showToast({ message: 'Marked eaten' }), [showToast]);
  return isSheetOpen && <Sheet title="Form" onClose={jest.fn()} />;
}

function StackedSheets({
  onCloseForm = jest.fn(),
  onCloseQuestion = jest.fn(),
  isQuestionOpen = true,
}) {
  return (
    <>
      <Sheet title="Form" onClose={onCloseForm} />
      {isQuestionOpen && <Sheet title="Question" onClose={onCloseQuestion} />}
    </>
  );
}

test('a screen reader reaches only the topmost sheet', async () => {
  await renderWithProviders(<StackedSheets />);

  expect(screen.getByRole('heading')).toHaveTextContent('Question');
});

test('closing the topmost sheet exposes the one below it', async () => {
  await renderWithProviders(<StackedSheets />);

  await screen.rerenderAsync(<StackedSheets isQuestionOpen={false} />);

  expect(screen.getByRole('heading')).toHaveTextContent('Form');
});

test('opening a sheet dismisses an earlier toast', async () => {
  await renderWithProviders(<ScreenWithToast isSheetOpen={false} />);
  const toast = screen.getByText('Marked eaten');

  await screen.rerenderAsync(<ScreenWithToast isSheetOpen />);

  expect(toast).not.toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button asks only the topmost sheet to close', async () => {
    const onCloseForm = jest.fn();
    const onCloseQuestion = jest.fn();
    await renderWithProviders(
      <StackedSheets onCloseForm={onCloseForm} onCloseQuestion={onCloseQuestion} />,
    );

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(onCloseQuestion).toHaveBeenCalledTimes(1);
    expect(onCloseForm).not.toHaveBeenCalled();
  });
}
