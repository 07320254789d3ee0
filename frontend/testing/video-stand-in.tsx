import { useState } from 'react';
import { View } from 'react-native';

/** Every player made so far. A test raises a player's events with `emit`. */
export const players = [];

function makePlayer(source) {
  const listeners = new Set();
  const player = {
    source,
    duration: 10,
    play: jest.fn(),
    pause: jest.fn(),
    addListener(event, listener) {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (event, payload) => [...listeners].forEach((entry) => entry.event === event && entry.listener(payload)),
  };
  players.push(player);
  return player;
}

export function useVideoPlayer(source, setUp) {
  return useState(() => {
    const player = makePlayer(source);
    setUp?.(player);
    return player;
  })[0];
}

export function VideoView() {
  return <View testID="video-view" />;
}
