// The emulator occasionally corrupts a stream or times out on a lock. Each retry is printed.
if (process.env.CI) jest.retryTimes(2, { logErrorsBeforeRetry: true });
