const { cleanupAsync, configure } = require('@testing-library/react-native');

const { resetStores } = require('./resettableZustand');

jest.mock('zustand', () => require('./resettableZustand'));

// In fake time, which each `findBy` and `waitFor` advances.
configure({ asyncUtilTimeout: 3000 });

// Libraries log these in every Jest run: the stack navigator on import, a sheet without layout.
const LIBRARY_WARNINGS =
  /^(InteractionManager has been deprecated|Couldn't find the scrollable node)/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.test(message)) logWarning(message, ...details);
};

afterEach(async () => {
  await cleanupAsync();
  resetStores();
});
