import { execFile } from 'node:child_process';

const TIMEOUT_MS = 120_000;
const MAX_OUTPUT_BYTES = 128 * 1024 * 1024;

export function runFfmpeg(
  ffmpegArguments: string[],
  input?: Float32Array,
): Promise<{ stdout: Buffer; stderr: string }> {
  return new Promise((resolve, reject) => {
    const child = execFile(
      'ffmpeg',
      ['-hide_banner', '-nostats', '-y', ...ffmpegArguments],
      { encoding: 'buffer', timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES },
      (error, stdout, stderrBuffer) => {
        const stderr = stderrBuffer.toString().trim();
        if (!error) resolve({ stdout, stderr });
        else if (error.code === 'ENOENT')
          reject(new Error('ffmpeg is not on PATH; install it and run the import again'));
        else reject(new Error(`ffmpeg failed: ${stderr.split('\n').at(-1) || error.message}`));
      },
    );
    // A closed pipe means that ffmpeg has exited, which the callback above reports with its cause.
    child.stdin?.on('error', () => undefined);
    child.stdin?.end(input && Buffer.from(input.buffer, input.byteOffset, input.byteLength));
  });
}
