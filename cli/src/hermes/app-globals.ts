// Globals that the app's runtime provides and the bare VM lacks.
export {};
