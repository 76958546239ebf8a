import { format } from 'node:util';

// React reports a crash that an error boundary caught, and most misuse of its API, only through console.error.
const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

afterEach(() => {
  const [firstCall] = consoleError.mock.calls;
  if (firstCall) throw new Error(`console.error: ${format(...firstCall)}`);
});
