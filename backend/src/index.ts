export { resetPassword } from './reset-password';
export { runServer, startServer, type RunningServer, type ServerOptions } from './server';
export { settingsFromEnv } from './settings';
