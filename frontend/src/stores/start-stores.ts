// Each of these follows the session from the moment it is loaded, whichever screen is open.
import './fleet';
import './logo';
import './refresh';
import './settings';

export { restoreSession } from './session';
