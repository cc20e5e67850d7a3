/** In display order. `unspecified` is a recording that its recordist did not classify. */
export const RECORDING_TYPES = ['song', 'call', 'drumming', 'unspecified'] as const;
export type RecordingType = (typeof RECORDING_TYPES)[number];

/** `other` occurs only in clips imported from a local directory. */
export const RECORDING_PUBLISHERS = ['xeno-canto', 'commons', 'other'] as const;
export type RecordingPublisher = (typeof RECORDING_PUBLISHERS)[number];

export interface RecordingCredit {
  recordist: string;
  /** Short name, such as `CC BY-SA 4.0`, `CC0 1.0` or `Public domain`. */
  license: string;
  source: RecordingPublisher;
  pageUrl: string;
}

/** A manifest recording, which the app can link to whether or not its clip is bundled. */
export interface RecordingSource extends RecordingCredit {
  type: RecordingType;
}

/** Content of `assets/catalog/recording-sources.json`, keyed by sound key. */
export type RecordingSources = Record<string, RecordingSource>;

/** Element of `assets/recordings/index.json`. Its audio is `assets/recordings/<key>.m4a`. */
export interface RecordingClip extends RecordingSource {
  key: string;
  speciesId: string;
  durationSeconds: number;
  /** 48 amplitudes, as integers from 0 to 100. */
  waveform: number[];
}

export type RecordingRow = ({ kind: 'clip' } & RecordingClip) | ({ kind: 'link'; key: string } & RecordingSource);
