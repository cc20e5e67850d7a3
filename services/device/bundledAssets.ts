import type { RecordingClip } from '@/lib/recordings/types';

/** The identifier that Metro gives a bundled file. */
export type AssetModule = number;

export interface BundledAssetsAdapter {
  getIllustration(key: string): AssetModule | undefined;
  getThumbnail(key: string): AssetModule | undefined;
  getRecording(key: string): AssetModule | undefined;
  /** Empty in a build without imported recordings. */
  listRecordings(): RecordingClip[];
}

function createModuleLookup(context: ReturnType<typeof require.context>) {
  const paths = new Set(context.keys());
  return <Module>(path: string) => (paths.has(path) ? context<Module>(path) : undefined);
}

const findIllustration = createModuleLookup(require.context('../../assets/illustrations', true, /\.webp$/));
const findRecording = createModuleLookup(require.context('../../assets/recordings', false, /(\.m4a|\/index\.json)$/));

export const bundledAssetsAdapter: BundledAssetsAdapter = {
  getIllustration: (key) => findIllustration(`./${key}.webp`),
  getThumbnail: (key) => findIllustration(`./thumbnails/${key}.webp`),
  getRecording: (key) => findRecording(`./${key}.m4a`),
  listRecordings: () => findRecording('./index.json') ?? [],
};
