export { runTask, type RunTaskOptions, type TaskOutcome } from './runTask';
export { completeTask, runTaskSync, scaleProgress, type AsyncTask, type Task } from './task';
