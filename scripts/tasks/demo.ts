import '../build.ts';
import { runCommand } from '../tools.ts';

await runCommand('demo');
