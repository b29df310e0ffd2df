import { render } from '@testing-library/react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo } from 'react-native';
import { Banner } from './Banner';
import { TextField } from './TextField';

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

test('the error of a field is announced', async () => {
  await render(<TextField label="Name" error="Type a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Type a name.');
});

test('a danger banner is announced', async () => {
  await render(<Banner icon={CircleAlert} tone="danger" title="Not saved" message="Try again." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved. Try again.');
});

test('a banner of another tone is not announced', async () => {
  await render(<Banner icon={CircleAlert} title="Unfinished entry" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
