import { VideoError } from '@runback/app/src/services/interfaces/videoEncoder';
import { listDuels } from '@runback/core/api/duels';
import { Skia } from '@shopify/react-native-skia';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getSampleUser, renderApp } from './renderApp';

async function loadBrandAssets() {
  return {
    logo: Skia.Surface.Make(1, 1).makeImageSnapshot(),
    fontProvider: Skia.TypefaceFontProvider.Make(),
    fontFamilies: [],
  };
}

async function getWonDuel() {
  const { items } = await getSampleUser().call(listDuels, { query: {} });
  return items.find(({ outcome }) => outcome === 'won');
}

async function renderShareScreen(path, startVideo = jest.fn()) {
  await renderApp(path, { services: { loadBrandAssets, videoEncoder: { Host: () => null, startVideo } } });
}

async function renderComposer(startVideo?) {
  await renderShareScreen(`/albums/${(await getWonDuel()).album.id}/share`, startVideo);
}

async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

test('"Move up" swaps a track with the one above it', async () => {
  function listMoveLabels() {
    return screen.getAllByRole('button', { name: /^Move / }).map(({ props }) => props.accessibilityLabel);
  }
  await renderComposer();
  await pressControl('radio', 'Rank reveal');
  await pressControl('button', 'Reorder tracks');
  const [firstLabel, secondLabel, ...otherLabels] = listMoveLabels();

  await pressControl('button', secondLabel);

  expect(listMoveLabels()).toEqual([secondLabel, firstLabel, ...otherLabels]);
});

test('Cancel closes the video without finishing it', async () => {
  let acceptFirstFrames;
  const writer = {
    addFrames: () => new Promise((resolve) => (acceptFirstFrames = resolve)),
    finishVideo: jest.fn(),
    close: jest.fn(),
  };
  await renderComposer(async () => writer);
  await pressControl('button', 'Make video');

  await pressControl('button', 'Cancel');
  acceptFirstFrames();

  await waitFor(() => expect(writer.close).toHaveBeenCalledTimes(1));
  expect(writer.finishVideo).not.toHaveBeenCalled();
});

test('a full disk is reported without trying the smaller size', async () => {
  const startVideo = jest.fn().mockRejectedValue(new VideoError('storage', 'No space left on device'));
  await renderComposer(startVideo);
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());

  await pressControl('button', 'Make video');

  expect(await screen.findByText(/Free up some space/)).toBeVisible();
  expect(startVideo).toHaveBeenCalledTimes(1);
});

test("a settled duel's image is previewed", async () => {
  const duel = await getWonDuel();
  await renderShareScreen(`/duels/${duel.id}/share`);

  await fireEventAsync(await screen.findByTestId('preview-frame'), 'layout', {
    nativeEvent: { layout: { width: 340, height: 500 } },
  });

  expect(
    screen.getByRole('img', { name: `Preview of the result of your duel on ${duel.album.title}` }),
  ).toBeVisible();
});
