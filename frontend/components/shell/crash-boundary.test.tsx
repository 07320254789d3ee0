import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { reportCrash } from '@/services/crash-reports';
import { renderInApp } from '@/testing/render';
import { CrashBoundary } from './crash-boundary';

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
