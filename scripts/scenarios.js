/** Replays scenario files through the real store; the project's own if none is named. */
import { resolve } from 'node:path';
import { replayFiles } from '../core/testing/scenarioRunner.js';

// npm runs scripts in the project's root, wherever the command was typed.
const files = process.argv.slice(2).map((file) => resolve(process.env.INIT_CWD ?? '.', file));
process.exitCode = (await replayFiles(files)) ? 0 : 1;
