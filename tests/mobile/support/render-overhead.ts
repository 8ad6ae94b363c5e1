// React's development build reads the clock and captures a stack trace for every element.

// The preset's mock would record each call.
performance.now = () => Date.now();
// Node's default. Jest raises it to 100.
Error.stackTraceLimit = 10;
