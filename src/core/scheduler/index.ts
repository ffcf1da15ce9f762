export { runTask, type RunTaskOptions, type TaskOutcome } from './runTask';
export { runTaskSync, scaleProgress, type AsyncTask, type Task } from './task';
