import type { Engine } from './engine';
import { isActive, type PlayerState, type PlayerStore } from './state';

/** Makes the engine follow the state, so that the other parts only have to change the state. */
export function driveEngine({ getState, subscribe }: PlayerStore): void {
  function follow<Value>(
    read: (state: PlayerState) => Value,
    write: (engine: Engine, value: Value) => void,
  ): void {
    let written: { engine: Engine; value: Value } | undefined;
    subscribe(() => {
      const { engine } = getState();
      const value = read(getState());
      if (!engine || (written?.engine === engine && written.value === value)) return;
      written = { engine, value };
      write(engine, value);
    });
  }

  follow(
    (state) => (state.paused ? 'paused' : isActive(state) ? 'playing' : 'waiting'),
    (engine, mode) =>
      mode === 'waiting' && engine.standBy ? engine.standBy() : engine.setPlaying(mode === 'playing'),
  );
  follow(
    ({ muted, volume, fade }) => (muted ? 0 : volume * fade),
    (engine, volume) => engine.setVolume(volume),
  );
  follow(
    ({ range, speed }) => (range?.isAd ? 1 : speed),
    (engine, speed) => engine.setSpeed(speed),
  );
  follow(
    ({ selected }) => selected,
    (engine, { audio, subtitles }) => engine.selectTracks(audio, subtitles),
  );
}
