import { App } from './src/app-shell/app.tsx';
import { runBackgroundWork } from './src/app-shell/upkeep.ts';
import { defineBackgroundTask } from './src/platform/background-task';
import { startApp } from './src/platform/start-app';

// The system can launch the bundle with no screen, so the task is defined outside React.
defineBackgroundTask(runBackgroundWork);
startApp(() => App);
