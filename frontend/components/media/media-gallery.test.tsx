import { act, fireEvent, screen } from '@testing-library/react-native';
import { closeViewer, useViewerStore } from '@/stores/viewer';
import { renderInApp } from '@/testing/render';
import { players } from '@/testing/video-stand-in';
import { MediaGallery } from './media-gallery';
import { VideoSurface } from './video-surface';
import { ViewerHost } from './viewer-host';

jest.mock('@/components/ui/icon', () => ({ Icon: () => null }));

const image = (name, size = { width: 1600, height: 1200 }) => ({
  kind: 'image',
  path: name,
  thumbPath: `${name}.small`,
  ...size,
});
const video = (name) => ({ ...image(name), kind: 'video', durationSec: 7 });
const press = (name) => fireEvent.press(screen.getAllByRole('button', { name })[0]);

/** One gesture, as the places of the fingers at each moment. */
function touch(...moments) {
  const [surface] = screen.UNSAFE_root.findAll(({ props }) => props.onWheel && props.onResponderMove);
  const event = (fingers) => ({
    nativeEvent: { timestamp: 0, touches: fingers.map(([pageX, pageY]) => ({ pageX, pageY })) },
  });
  act(() => void surface.props.onResponderGrant(event(moments[0])));
  for (const fingers of moments.slice(1)) act(() => surface.props.onResponderMove(event(fingers)));
  act(() => surface.props.onResponderRelease(event([])));
}

beforeEach(() => {
  jest.useFakeTimers();
  players.length = 0;
  closeViewer();
});

test('a lone photo holds its shape before it loads, unless it is very tall', () => {
  renderInApp(<MediaGallery media={[image('a')]} />);
  expect(screen.getByTestId('media-gallery')).toHaveStyle({ aspectRatio: 4 / 3 });
  screen.rerender(<MediaGallery media={[image('a', { width: 100, height: 1600 })]} />);
  expect(screen.getByTestId('media-gallery')).toHaveStyle({ aspectRatio: 4 / 5 });
});

test('the viewer opens at the tapped photo; a swipe turns it, but moves it once it is pinched', () => {
  renderInApp(
    <>
      <MediaGallery media={['a', 'b', 'c', 'd'].map((name) => image(name))} />
      <ViewerHost />
    </>,
  );
  press('Open photo 2 of 4');
  const swipeLeft = () => touch([[300, 400]], [[100, 400]]);
  swipeLeft();
  expect(screen.getByText('3 of 4')).toBeOnTheScreen();

  touch(
    [[200, 400]],
    [
      [200, 400],
      [250, 400],
    ],
    [
      [150, 400],
      [300, 400],
    ],
  );
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  swipeLeft();
  expect(useViewerStore.getState().index).toBe(2);
});

test('a video loads only when tapped, signed in, and one plays at a time', () => {
  renderInApp(
    <>
      <MediaGallery media={[video('one')]} />
      <MediaGallery media={[video('two')]} />
    </>,
  );
  expect(players).toEqual([]);
  press('Play video, 0:07');
  expect(players[0].source).toEqual({
    uri: expect.stringMatching(/media\/one$/),
    headers: { authorization: 'Bearer sample-token' },
  });
  expect(players[0].play).toHaveBeenCalled();

  press('Play video, 0:07');
  expect(screen.getAllByTestId('video-view')).toHaveLength(1);
  act(() => players[1].emit('playToEnd'));
  expect(screen.queryByTestId('video-view')).toBeNull();
});

test('a recycled card does not go on playing', () => {
  renderInApp(<MediaGallery media={[video('one')]} />);
  press('Play video, 0:07');
  for (const name of ['two', 'one']) {
    screen.rerender(<MediaGallery media={[video(name)]} />);
    expect(screen.queryByTestId('video-view')).toBeNull();
  }
});

test('the bare surface follows `paused` and reports progress', () => {
  const onProgress = jest.fn();
  renderInApp(<VideoSurface media={video('story')} onProgress={onProgress} />);
  act(() => players[0].emit('timeUpdate', { currentTime: 2.5 }));
  expect(onProgress).toHaveBeenCalledWith(0.25);
  screen.rerender(<VideoSurface media={video('story')} paused />);
  expect(players[0].pause).toHaveBeenCalled();
});
