import path from 'node:path';
import { ROOT, runExpo } from '../tools.ts';

// Hermes' compiler is not built for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await runExpo(['export', '-p', 'android', '-p', 'ios', '--output-dir', path.join(ROOT, 'dist/phones'), ...bytecode]);
