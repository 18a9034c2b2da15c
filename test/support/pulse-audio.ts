import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { waitUntil } from './wait-until';
import { stopProcess } from './xvfb';

const SAMPLE_RATE_HZ = 48_000;
const TONE_DURATION_SECONDS = 60;

/** A private PulseAudio server with one silent output. */
export interface PulseAudio {
  /** The variables that select this server. */
  environment: NodeJS.ProcessEnv;
  /** Plays a sine wave at half of full scale. */
  playTone(frequencyHz: number): void;
  countRecordingStreams(): Promise<number>;
  stop(): Promise<void>;
}

export async function startPulseAudio(): Promise<PulseAudio> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'pulse-audio-'));
  const socketPath = path.join(directory, 'socket');
  const environment = { PULSE_SERVER: `unix:${socketPath}` };
  const env = { PATH: process.env.PATH, HOME: directory, XDG_RUNTIME_DIR: directory, ...environment };
  const modules = ['module-null-sink norewinds=1', `module-native-protocol-unix socket=${socketPath} auth-anonymous=1`];
  const serverArguments = ['-n', '--daemonize=no', '--exit-idle-time=-1', ...modules.flatMap((text) => ['-L', text])];
  const programs: ChildProcess[] = [spawn('pulseaudio', serverArguments, { env, stdio: 'ignore' })];

  async function countRecordingStreams(): Promise<number> {
    const { stdout } = await promisify(execFile)('pactl', ['list', 'short', 'source-outputs'], { env });
    return stdout.split('\n').filter((line) => line !== '').length;
  }

  await waitUntil(countRecordingStreams);
  return {
    environment,
    countRecordingStreams,
    playTone(frequencyHz) {
      const getSample = (_: unknown, index: number): number =>
        0.5 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ);
      const samples = Float32Array.from({ length: TONE_DURATION_SECONDS * SAMPLE_RATE_HZ }, getSample);
      const formatArguments = ['--format=float32le', '--channels=1', `--rate=${SAMPLE_RATE_HZ}`];
      const player = spawn('pacat', formatArguments, { env, stdio: ['pipe', 'ignore', 'ignore'] });
      // The player is stopped before it has read everything.
      player.stdin.on('error', () => undefined).end(Buffer.from(samples.buffer));
      programs.unshift(player);
    },
    async stop() {
      for (const program of programs) await stopProcess(program);
      await rm(directory, { recursive: true, force: true });
    },
  };
}
