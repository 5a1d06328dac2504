import { audioDevice } from '../../../test/device/fake-audio';
import { openPlayback } from './playback';
import { createPlayer } from './player';

jest.mock('expo-audio', () => jest.requireActual('../../../test/device/fake-audio'));

const TRACK = { id: 'first', uri: 'file:///first.m4a', durationSec: 60 };

function startPlayer(startSec) {
  const player = createPlayer(openPlayback);
  player.playTrack(TRACK, startSec);
  expect(player.state.getState().status).toBe('loading');
  audioDevice.player.finishLoading(61);
  return player;
}

test('starts at a position that was requested before the file loaded', () => {
  expect(startPlayer(20).state.getState()).toEqual({
    trackId: 'first',
    status: 'playing',
    positionSec: 20,
    durationSec: 61,
  });
});

test('plays one track at a time', () => {
  const player = startPlayer(20);
  const firstPlayer = audioDevice.player;

  player.playTrack({ ...TRACK, id: 'second' });

  expect(firstPlayer).toMatchObject({
    playing: false,
    hasLockScreenControls: false,
    isRemoved: true,
    isReleased: true,
  });
  expect(player.state.getState()).toMatchObject({ trackId: 'second', positionSec: 0 });
});

test('resumes at the same position when the URI of the track has changed', () => {
  const player = startPlayer(20);
  player.pausePlayback();

  player.playTrack({ ...TRACK, uri: 'file:///downloaded.m4a' });
  audioDevice.player.finishLoading(61);

  expect(player.state.getState()).toMatchObject({ status: 'playing', positionSec: 20 });
});

test('plays an ended track again from its start', () => {
  const player = startPlayer();
  audioDevice.player.updateStatus({ playing: false, currentTime: 61 }, { didJustFinish: true });
  audioDevice.player.updateStatus({});
  expect(player.state.getState().status).toBe('ended');

  player.playTrack(TRACK);

  expect(player.state.getState()).toMatchObject({ status: 'playing', positionSec: 0 });
});

test('reports a failure, and opens the file again on the next attempt', () => {
  const player = startPlayer();
  audioDevice.player.updateStatus({ playing: false }, { error: 'Source error' });
  audioDevice.player.updateStatus({});
  expect(player.state.getState().status).toBe('failed');

  player.playTrack(TRACK);

  expect(player.state.getState().status).toBe('loading');
});
