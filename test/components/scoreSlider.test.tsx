import { search } from '@runback/core/api/catalogue';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getSampleUser, renderApp } from './renderApp';

test("a screen reader's increment action raises a track's score by 0.5", async () => {
  // Each platform uses its own account, because the two run concurrently and drafts sync.
  const user = getSampleUser(Platform.OS === 'ios' ? 'lowpass' : 'completist');
  const { albums } = await user.call(search, { query: { q: 'four corners' } });
  await renderApp(`/albums/${albums[0].id}/rate`, { user });
  const slider = await screen.findByRole('slider', { name: 'North Side' });
  await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  const tenthsBefore = slider.props['aria-valuenow'];

  await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ now: tenthsBefore + 5 });
});
