const { configure } = require('@testing-library/react-native');

// The default second is too short for a screen's first render on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
