import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { reportCrash } from '@/services/crash-reports';
import { useOverlayStore } from '@/stores/overlays';
import { renderInApp } from '@/testing/render';
import { CrashBoundary, OverlayBoundary } from './crash-boundary';

jest.mock('@/services/crash-reports', () => ({ reportCrash: jest.fn() }));

test('a crashed screen is reported, and can be drawn again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = { error: new Error('Sample crash') };
  function Fragile() {
    if (fault.error) throw fault.error;
    return <Text>Working</Text>;
  }
  renderInApp(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  expect(reportCrash).toHaveBeenCalledWith(fault.error);

  fault.error = undefined;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Working')).toBeOnTheScreen();
});

test('a crashed overlay is reported and closed, the screen stays, and it can open again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = { error: new Error('Sample crash in a sheet') };
  function Fragile() {
    if (fault.error) throw fault.error;
    return <Text>Sheet</Text>;
  }
  function Host() {
    const [open, setOpen] = useState(false);
    return (
      <>
        <Text onPress={() => setOpen(true)}>Open</Text>
        <OverlayBoundary onClose={() => setOpen(false)}>{open && <Fragile />}</OverlayBoundary>
      </>
    );
  }
  renderInApp(<Host />);
  fireEvent.press(screen.getByText('Open'));
  expect(reportCrash).toHaveBeenCalledWith(fault.error);
  expect(useOverlayStore.getState().toast.message).toBe('That stopped working. Try again');

  fault.error = undefined;
  expect(screen.queryByText('Sheet')).toBeNull();
  fireEvent.press(screen.getByText('Open'));
  expect(screen.getByText('Sheet')).toBeOnTheScreen();
});
